import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { exportBackup } from '@/core/backup/back-up';
import { backupStatus, outsideCopyAt } from '@/core/backup/status';
import { DAY_MS } from '@/core/day';
import { formatMoment } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { useCell, useStore } from '../shell/app-context';
import { showFailure } from '../shell/use-write';

const PROMPT_AFTER_MS = 31 * DAY_MS;
const FAILURES_BEFORE_WARNING = 2;

export function useBackupSummary(): string {
  const moment = useStore().moment();
  const { at, failures } = useCell(backupStatus);
  if (failures > 0) return t('backup.failed');
  return at === null ? t('backup.never') : t('backup.last', { when: formatMoment(at, moment) });
}

export function BackupRow(): ReactNode {
  return (
    <ListRow
      role="link"
      title={t('backup.title')}
      detail={useBackupSummary()}
      onPress={() => router.push('/settings/backup')}
    />
  );
}

/** For Up next: backups that keep failing, or data with no recent copy outside the app. */
export function BackupCard(): ReactNode {
  const store = useStore();
  const { at, failures } = useCell(backupStatus);
  const copiedAt = useCell(outsideCopyAt);
  const now = store.device.now();
  if (failures >= FAILURES_BEFORE_WARNING) return <Notice error icon={Archive} title={t('backup.failed')} />;
  if (at === null || (copiedAt !== null && now - copiedAt < PROMPT_AFTER_MS)) return null;
  return (
    <Notice icon={Archive} title={t('backup.promptTitle')} message={t('backup.exportHelp')}>
      <Button kind="tinted" label={t('backup.export')} onPress={() => exportBackup(store).catch(showFailure)} />
      <Button
        kind="quiet"
        label={t('common.notNow')}
        onPress={() => store.setCell(outsideCopyAt, now).catch(showFailure)}
      />
    </Notice>
  );
}
