export const BackupCards = (): null => null;
