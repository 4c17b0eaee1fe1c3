import type { Notifications } from '@/core/reminders/notifications';

export const notifications: Notifications = {};
