import type { Day } from '../day';

/** Null is no limit. */
export const DAILY_LIMITS = [1, 3, 5, null] as const;

export const MAX_FUZZY_PERCENT = 30;

export type Settings = {
  notifyHour: number;
  fuzzyPercent: number;
  dailyLimit: (typeof DAILY_LIMITS)[number];
  /** Keep-in-touch reminders start again on this day. Events are still announced. */
  pausedUntil: Day | null;
  showTopicInNotifications: boolean;
  hideNames: boolean;
  backupKeep: number;
};

export const DEFAULT_SETTINGS: Settings = {
  notifyHour: 18,
  fuzzyPercent: 15,
  dailyLimit: 3,
  pausedUntil: null,
  showTopicInNotifications: false,
  hideNames: false,
  backupKeep: 7,
};
