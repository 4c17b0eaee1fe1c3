import type { BackupStorage } from '@/core/backup/storage';

// The Cache API stores a response whole or not at all, apart from the database's own files.
const shelf = (): Promise<Cache> => caches.open('backups');

export const backupStorage: BackupStorage = {
  list: async () => (await (await shelf()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  read: async (name) => (await (await shelf()).match(`/${name}`))?.text() ?? '',
  write: async (name, text) => (await shelf()).put(`/${name}`, new Response(text)),
  remove: async (name) => void (await (await shelf()).delete(`/${name}`)),
};
