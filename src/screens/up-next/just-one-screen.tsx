import Coffee from 'lucide-react-native/icons/coffee';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactNode, useState } from 'react';
import { readJustOne } from '@/core/due/catch-up';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Empty } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SnoozeSheet } from '../reach/snooze-sheet';
import { useRead } from '../shell/use-read';
import { DueRow } from './due-row';

export function JustOneScreen(): ReactNode {
  const [skipped, setSkipped] = useState(0);
  const [snoozing, setSnoozing] = useState(false);
  const person = useRead(readJustOne, skipped);
  return (
    <Screen title={t('upNext.justOne.title')}>
      {person === null ? <Empty icon={Coffee} title={t('upNext.justOne.nobody')} /> : null}
      {person ? (
        <>
          <Card>
            <DueRow person={person} lines={8} onSnooze={() => setSnoozing(true)} />
          </Card>
          <Button
            kind="tinted"
            icon={Shuffle}
            label={t('upNext.justOne.another')}
            onPress={() => setSkipped(skipped + 1)}
          />
          {snoozing ? <SnoozeSheet person={person} onClose={() => setSnoozing(false)} /> : null}
        </>
      ) : null}
    </Screen>
  );
}
