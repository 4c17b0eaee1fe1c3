import type { Notifications } from '@/core/reminders/notifications';
import type { FakeSystem } from './system';

export type FakeNotifications = Notifications;

export const createFakeNotifications = (_system: FakeSystem): FakeNotifications => ({});
