import type { Listener } from '@/core/detection/listener';
import type { FakeSystem } from './system';

export type FakeListener = Listener;

export const createFakeListener = (_system: FakeSystem): FakeListener => ({});
