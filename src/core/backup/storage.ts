export type BackupStorage = Record<string, never>;
