import type { Job } from '../jobs';

export const backupJob: Job = { on: [], run: async () => {} };
