import type { Device } from '@/core/device';
import type { Instant } from '@/core/time';

/** What the fake services share. Tests change `now` and `zone` freely. */
export type FakeSystem = { platform: Device['platform']; now: Instant; zone: string };

/** Mulberry32: the same seed gives the same run. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
