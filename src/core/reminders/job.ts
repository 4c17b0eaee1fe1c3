import type { Job } from '../jobs';

export const remindersJob: Job = { on: [], run: async () => {} };
