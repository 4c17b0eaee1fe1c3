import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { backUp, exportBackup } from '@/core/backup/back-up';
import { type Backup, parseBackup } from '@/core/backup/format';
import { readBackupFile, restore } from '@/core/backup/restore';
import { listBackups, type Shelved } from '@/core/backup/shelf';
import { type Counts, readCounts } from '@/core/backup/snapshot';
import { backupStatus } from '@/core/backup/status';
import { formatMoment, joinFacts } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useConfirm } from '@/ui/sheet';
import { showToast } from '@/ui/toast';
import { useCell, useStore } from '../shell/app-context';
import { messageOf, showFailure } from '../shell/use-write';
import { useBackupSummary } from './backup-notices';

const describe = ({ people, logs }: Counts): string =>
  joinFacts(t('common.people', { count: people }), t('backup.logs', { count: logs }));

export function BackupScreen(): ReactNode {
  const store = useStore();
  const { backupStorage, files } = store.device;
  const status = useCell(backupStatus);
  const summary = useBackupSummary();
  const { confirm, dialog } = useConfirm();
  const [backups, setBackups] = useState<Shelved[]>([]);
  const [error, setError] = useState<string | null>(null);
  // Each backup changes the list.
  useEffect(() => void listBackups(backupStorage).then(setBackups, showFailure), [backupStorage, status]);

  async function offer(read: () => Promise<Backup | null>): Promise<void> {
    setError(null);
    try {
      const backup = await read();
      if (!backup) return;
      const message = t('backup.confirmMessage', {
        when: formatMoment(backup.createdAt, store.moment()),
        theirs: describe({ people: backup.contacts.length, logs: backup.logs.length }),
        ours: describe(await store.read(readCounts)),
      });
      if (!(await confirm({ title: t('backup.confirmTitle'), message, action: t('backup.restore') }))) return;
      await restore(store, backup);
      router.dismissTo('/');
      showToast({ message: t('backup.restored') });
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  const backUpNow = (): Promise<unknown> =>
    backUp(store, 'manual').then(
      (saved) => showToast({ message: t(saved ? 'backup.saved' : 'backup.nothing') }),
      showFailure,
    );

  return (
    <Screen title={t('backup.title')}>
      {error ? <Notice error icon={CircleAlert} title={error} /> : null}
      <Group footer={t('backup.exportHelp')}>
        <ListRow title={t('backup.now')} detail={summary} onPress={backUpNow} />
        <ListRow
          role="link"
          title={t('backup.fromFile')}
          onPress={() => offer(() => files.pick().then((file) => file && readBackupFile(file)))}
        />
        <ListRow role="link" title={t('backup.export')} onPress={() => exportBackup(store).catch(showFailure)} />
      </Group>
      {backups.length > 0 ? (
        <Group title={t('backup.list')}>
          {backups.map((backup) => (
            <ListRow
              key={backup.name}
              role="link"
              title={formatMoment(backup.at, store.moment())}
              detail={joinFacts(describe(backup), backup.kind === 'safety' && t('backup.safety'))}
              onPress={() => offer(() => backupStorage.read(backup.name).then(parseBackup))}
            />
          ))}
        </Group>
      ) : null}
      {dialog}
    </Screen>
  );
}
