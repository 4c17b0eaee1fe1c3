import { defineCell } from '../cell';
import type { Instant } from '../time';
import type { Naming } from './plan';

/** A scheduled notification, reduced to what its firing changes. `named` maps each person to their stamp. */
type Promised = { at: Instant; day: number; isGroup: boolean; named: Record<string, string>; events: string[] };

export type Memory = {
  promised: Promised[];
  /** Those of the latest day on which any fired. */
  fired: Promised[];
  namings: Record<string, Naming & { stamp: string }>;
};

export const reminderMemory = defineCell<Memory>('reminderMemory', { promised: [], fired: [], namings: {} });

/** A system does not tell a closed app what it showed, so whatever was due by now counts as shown. */
export function remember(memory: Memory, now: Instant): Memory {
  const namings = { ...memory.namings };
  const passed = memory.promised.filter(({ at }) => at <= now);
  for (const { day, named } of passed) {
    for (const [id, stamp] of Object.entries(named)) {
      const before = namings[id];
      namings[id] = { stamp, on: day, count: before?.stamp === stamp ? before.count + 1 : 1 };
    }
  }
  const fired = [...memory.fired, ...passed];
  return { promised: [], namings, fired: fired.filter(({ day }) => day === fired.at(-1)?.day) };
}
