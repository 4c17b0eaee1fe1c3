import type { BackupStorage } from '@/core/backup/storage';

export const backupStorage: BackupStorage = {};
