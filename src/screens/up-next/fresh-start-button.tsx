import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { freshStart, freshStartDay } from '@/core/due/catch-up';
import type { Scope } from '@/core/due/up-next';
import { formatDay } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/sheet';
import { useStore } from '../shell/app-context';
import { offerUndo, useWrite } from '../shell/use-write';

export function FreshStartButton({ count, scope }: { count: number; scope: Scope }): ReactNode {
  const store = useStore();
  const write = useWrite();
  const { confirm, dialog } = useConfirm();

  async function start(): Promise<void> {
    const { today } = store.moment();
    const date = formatDay(freshStartDay(today, count - 1, count), today);
    const question = {
      title: t('upNext.freshStart.title'),
      message: t('upNext.freshStart.explain', { count, date }),
      action: t('upNext.freshStart.action'),
    };
    const written = (await confirm(question)) && (await write(freshStart, scope));
    if (written) offerUndo(written, t('upNext.freshStart.done', { date }));
  }

  return (
    <>
      <Button grow kind="tinted" icon={Sprout} label={t('upNext.freshStart.title')} onPress={start} />
      {dialog}
    </>
  );
}
