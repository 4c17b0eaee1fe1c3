import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { DuePerson } from '@/core/due/up-next';
import { keepDraft, type LogTarget, logDrafts, saveLog } from '@/core/logs/drafts';
import { CHANNELS, type LogSource } from '@/core/logs/log';
import { type LogStart, readLogStart } from '@/core/logs/reads';
import { logSchema } from '@/core/logs/schema';
import { deleteLog, type LogInput } from '@/core/logs/writes';
import { formatDay } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Card, Column, Row } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { ReachButtons } from '../reach/reach-buttons';
import { useStore } from '../shell/app-context';
import { useForm } from '../shell/use-form';
import { useFreshRead } from '../shell/use-fresh-read';
import { offerUndo, useWrite } from '../shell/use-write';
import { PersonSummary } from '../up-next/person-summary';
import { PeopleField } from './people-field';
import { WhenField } from './when-field';

function LogForm({ start, person, source }: { start: LogStart; person: DuePerson; source: LogSource }): ReactNode {
  const store = useStore();
  const write = useWrite();
  const { edited, people, channel } = start;
  const target: LogTarget = { draftKey: edited?.id ?? person.id, edited, source };
  const stored = { agenda: edited?.agenda ?? '', notes: edited?.notes ?? '' };
  const form = useForm<LogInput>(
    {
      contactIds: people.map(({ id }) => id),
      occurredAt: edited?.occurredAt ?? store.device.now(),
      channel,
      ...stored,
      ...store.cell(logDrafts)[target.draftKey],
    },
    logSchema(stored.notes, store.device.now),
  );
  const { values } = form;

  function type(changes: Partial<typeof stored>): void {
    form.set(changes);
    const draft = { agenda: values.agenda, notes: values.notes, ...changes };
    // A draft that cannot be kept is still on screen, and saving will name the cause.
    store.write(keepDraft, target.draftKey, draft.agenda || draft.notes ? draft : null).catch(() => {});
  }

  async function save(input: LogInput): Promise<boolean> {
    const written = await write(saveLog, target, input);
    if (!written) return false;
    goBack();
    offerUndo(
      written,
      written.value ? t('logs.savedNext', { date: formatDay(written.value, store.moment().today) }) : t('logs.saved'),
    );
    return true;
  }

  async function remove(id: string): Promise<void> {
    const written = await write(deleteLog, id);
    if (!written) return;
    goBack();
    offerUndo(written, t('logs.deleted'));
  }

  return (
    <Screen
      title={t(edited ? 'logs.editTitle' : 'logs.title')}
      footer={<Button label={t('common.save')} onPress={() => form.submit(save)} />}
    >
      <Column gap="sm">
        <Card padded>
          <PersonSummary person={edited ? { ...person, topic: '' } : person} lines={4} />
          {edited ? null : (
            <Row wrap>
              <ReachButtons all person={person} />
            </Row>
          )}
        </Card>
        <PeopleField ids={values.contactIds} onChange={(contactIds) => form.set({ contactIds })} />
      </Column>
      <Field
        multiline
        label={t('logs.notes')}
        placeholder={t('logs.notesHint')}
        value={values.notes}
        error={form.error('notes')}
        onChangeText={(notes) => type({ notes })}
      />
      <Choice
        label={t('logs.how')}
        value={values.channel}
        onChange={(value) => form.set({ channel: value })}
        options={CHANNELS.map((value) => ({ value, label: t(`logs.channel.${value}`) }))}
      />
      <WhenField
        value={values.occurredAt}
        editing={edited !== null}
        error={form.error('occurredAt')}
        onChange={(occurredAt) => form.set({ occurredAt })}
      />
      <Field
        label={t('logs.agenda')}
        value={values.agenda}
        error={form.error('agenda')}
        onChangeText={(agenda) => type({ agenda })}
      />
      {edited ? (
        <Button
          kind="danger"
          label={t(people.length > 1 ? 'logs.deletesForAll' : 'logs.delete')}
          onPress={() => remove(edited.id)}
        />
      ) : null}
    </Screen>
  );
}

export function LogScreen(): ReactNode {
  const { contact = '', edit, source } = useLocalSearchParams<{ contact?: string; edit?: string; source?: string }>();
  const start = useFreshRead(readLogStart, contact, edit ?? null);
  if (!start) return null;
  const person = start.people.find(({ id }) => id === contact) ?? start.people[0];
  if (!person) return <Redirect href="/" />;
  return <LogForm start={start} person={person} source={source === 'notification' ? source : 'manual'} />;
}
