import type { IntervalUnit } from '../due/interval';
import type { Instant } from '../time';

export const CIRCLE_NAME_LIMIT = 30;

export const CIRCLE_COLORS = {
  rose: '#9C3F5C',
  clay: '#964A22',
  ochre: '#755C0A',
  moss: '#476A27',
  teal: '#17686E',
  blue: '#345E9E',
  plum: '#6F4AA0',
  slate: '#525C68',
} as const;

export type CircleFields = {
  name: string;
  /** Hex. */
  color: string;
  intervalValue: number;
  intervalUnit: IntervalUnit;
  /** Null follows the hour in Settings. */
  notifyHour: number | null;
  weekdaysOnly: boolean;
};

export type Circle = CircleFields & {
  id: string;
  sortOrder: number;
  isPredefined: boolean;
  createdAt: Instant;
  updatedAt: Instant;
};
