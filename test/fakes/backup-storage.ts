import type { BackupStorage } from '@/core/backup/storage';
import type { FakeSystem } from './system';

export type FakeBackupStorage = BackupStorage;

export const createFakeBackupStorage = (_system: FakeSystem): FakeBackupStorage => ({});
