import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import type { Circle } from '@/core/circles/circle';
import { defaultCircle } from '@/core/circles/predefined';
import type { Problem } from '@/core/import/incoming';
import type { Candidate } from '@/core/import/preview';
import { type ImportChoices, importPeople, SPREAD_ABOVE } from '@/core/import/writes';
import { searchWords } from '@/core/text/characters';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Card, Column, Group, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { ListRow, Toggle } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { CircleChoice } from '../circles/circle-choice';
import { offerUndo, useWrite } from '../shell/use-write';

export type Preview = { candidates: Candidate[]; problems: Problem[]; circles: Circle[]; preselect: boolean };

const SHOWN_PROBLEMS = 20;

type Props = { preview: Preview; notice: ReactNode; onBack(): void };

export function ImportPreview({
  preview: { candidates, problems, circles, preselect },
  notice,
  onBack,
}: Props): ReactNode {
  const write = useWrite();
  const newAmong = (list: Candidate[]): Candidate[] => list.filter(({ status }) => status === 'new');
  const [chosen, setChosen] = useState(() => new Set(preselect ? newAmong(candidates) : []));
  const [choices, setChoices] = useState<ImportChoices>({
    circleId: defaultCircle(circles)?.id ?? '',
    mode: 'keepInTouch',
    spread: true,
  });
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  const shown = candidates.filter(({ searchName }) => words.every((word) => searchName.includes(word)));
  const allChosen = chosen.size > 0 && newAmong(shown).every((candidate) => chosen.has(candidate));
  const count = chosen.size;

  function toggle(candidate: Candidate): void {
    const next = new Set(chosen);
    if (!next.delete(candidate)) next.add(candidate);
    setChosen(next);
  }

  async function run(): Promise<void> {
    const people = candidates.filter((candidate) => chosen.has(candidate)).map(({ person }) => person);
    const written = await write(importPeople, people, choices);
    if (!written) return;
    setChosen(new Set());
    router.dismissTo('/');
    offerUndo(written, t('importing.done', { count }));
  }

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      {notice}
      {problems.length > 0 ? (
        <Notice
          icon={Info}
          title={t('importing.problems', { count: problems.length })}
          message={problems
            .slice(0, SHOWN_PROBLEMS)
            .map(({ where, reason }) => [where, reason].filter(Boolean).join(': '))
            .join('\n')}
        />
      ) : null}
      <CircleChoice
        circles={circles}
        value={choices.circleId}
        count={choices.mode === 'keepInTouch' ? count : 0}
        onChange={(circleId) => setChoices({ ...choices, circleId })}
      />
      <Group>
        <Toggle
          label={t('importing.datesOnly')}
          value={choices.mode === 'datesOnly'}
          onChange={(on) => setChoices({ ...choices, mode: on ? 'datesOnly' : 'keepInTouch' })}
        />
        {count > SPREAD_ABOVE ? (
          <Toggle
            label={t('importing.spread')}
            detail={t('importing.spreadHelp')}
            value={choices.spread}
            onChange={(spread) => setChoices({ ...choices, spread })}
          />
        ) : null}
      </Group>
      <Row>
        <Field grow hideLabel label={t('contacts.search')} value={query} onChangeText={setQuery} />
        <Button
          kind="plain"
          label={t(allChosen ? 'contacts.selectNone' : 'contacts.selectAll')}
          onPress={() => setChosen(new Set(allChosen ? [] : [...chosen, ...newAmong(shown)]))}
        />
      </Row>
    </Column>
  );

  const renderItem = ({ item, index }: { item: Candidate; index: number }): React.JSX.Element => {
    const { person, status } = item;
    const tick =
      status === 'here' ? {} : ({ role: 'checkbox', checked: chosen.has(item), onPress: () => toggle(item) } as const);
    return (
      <Card first={index === 0} last={index === shown.length - 1}>
        <ListRow
          bare
          title={person.name}
          detail={status === 'new' ? (person.phones[0] ?? person.emails[0]) : t(`importing.${status}`)}
          {...tick}
        />
      </Card>
    );
  };

  return (
    <Screen
      scroll={false}
      title={t('importing.title')}
      onBack={onBack}
      footer={<Button label={t('importing.action', { count })} disabled={count === 0} onPress={run} />}
    >
      <List
        data={shown}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={<Text color="muted">{t(query ? 'contacts.noMatch' : 'importing.nobody')}</Text>}
      />
    </Screen>
  );
}
