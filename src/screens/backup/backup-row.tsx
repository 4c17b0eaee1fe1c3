export const BackupRow = (): null => null;
