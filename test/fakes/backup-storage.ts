import type { BackupStorage } from '@/core/backup/storage';

export function createFakeBackupStorage(): BackupStorage {
  const files = new Map<string, string>();
  return {
    list: async () => [...files.keys()],
    read: async (name) => files.get(name) ?? '',
    write: async (name, text) => void files.set(name, text),
    remove: async (name) => void files.delete(name),
  };
}
