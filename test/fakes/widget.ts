import type { Widget } from '@/core/widget/widget';
import type { FakeSystem } from './system';

export type FakeWidget = Widget;

export const createFakeWidget = (_system: FakeSystem): FakeWidget => ({});
