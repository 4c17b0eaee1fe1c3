import type { Listener } from '@/core/detection/listener';

export const listener: Listener | null = null;
