import type { Widget } from '@/core/widget/widget';

export const widget: Widget | null = null;
