import { type ReactNode, useState } from 'react';
import type { Circle } from '@/core/circles/circle';
import { MODES } from '@/core/contacts/contact';
import { moveToCircle, setMode } from '@/core/contacts/writes';
import type { Written } from '@/core/store';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { offerUndo, useWrite } from '../shell/use-write';

type Props = { ids: string[]; circles: Circle[]; onSelectAll(): unknown; onDone(): void };

export function SelectionBar({ ids, circles, onSelectAll, onDone }: Props): ReactNode {
  const write = useWrite();
  const [open, setOpen] = useState(false);

  async function apply(change: Promise<Written<void> | null>, message: string): Promise<void> {
    setOpen(false);
    const written = await change;
    if (!written) return;
    onDone();
    offerUndo(written, message);
  }

  return (
    <Row wrap>
      <Button grow kind="tinted" label={t('contacts.selectAll')} onPress={onSelectAll} />
      <Button grow label={t('contacts.move')} disabled={ids.length === 0} onPress={() => setOpen(true)} />
      {open ? (
        <Sheet title={t('common.people', { count: ids.length })} onClose={() => setOpen(false)}>
          <Group title={t('contacts.circle')}>
            {circles.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                onPress={() => apply(write(moveToCircle, ids, id), t('contacts.moved', { circle: name }))}
              />
            ))}
          </Group>
          <Group title={t('contacts.mode')}>
            {MODES.map((mode) => (
              <ListRow
                key={mode}
                title={t(`contacts.modes.${mode}`)}
                onPress={() =>
                  apply(write(setMode, ids, mode), t('contacts.modeChanged', { mode: t(`contacts.modes.${mode}`) }))
                }
              />
            ))}
          </Group>
        </Sheet>
      ) : null}
    </Row>
  );
}
