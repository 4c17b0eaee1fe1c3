import { defineCell } from '../cell';
import type { Instant } from '../time';

/** `failures` counts those since the last success. */
export const backupStatus = defineCell<{ at: Instant | null; revision: number; failures: number }>('backupStatus', {
  at: null,
  revision: 0,
  failures: 0,
});

/** When a copy was last exported, or the prompt for one put off. */
export const outsideCopyAt = defineCell<Instant | null>('outsideCopyAt', null);
