import type { Job } from '../jobs';

export const addressBookJob: Job = { on: [], run: async () => {} };
