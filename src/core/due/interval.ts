import { addDays, addMonths, type Day, daysBetween } from '../day';
import { t } from '../text/translate';

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

export const MAX_INTERVAL_VALUE = 999;

export type Interval = { value: number; unit: IntervalUnit };

type WithInterval = { intervalValue: number; intervalUnit: IntervalUnit };
type WithOverride = { intervalOverrideValue: number | null; intervalOverrideUnit: IntervalUnit | null };

export const circleInterval = ({ intervalValue, intervalUnit }: WithInterval): Interval => ({
  value: intervalValue,
  unit: intervalUnit,
});

export const ownInterval = ({
  intervalOverrideValue: value,
  intervalOverrideUnit: unit,
}: WithOverride): Interval | null => (value !== null && unit !== null ? { value, unit } : null);

/** For a contact joined with their circle's interval columns. */
export const effectiveInterval = (person: WithInterval & WithOverride): Interval =>
  ownInterval(person) ?? circleInterval(person);

export const sameInterval = (a: Interval, b: Interval): boolean => a.value === b.value && a.unit === b.unit;

export function addInterval(day: Day, { value, unit }: Interval): Day {
  if (unit === 'day' || unit === 'week') return addDays(day, unit === 'week' ? value * 7 : value);
  return addMonths(day, unit === 'year' ? value * 12 : value);
}

/** The exact length when counted from this day. */
export const intervalDaysFrom = (day: Day, interval: Interval): number => daysBetween(day, addInterval(day, interval));

const TYPICAL_DAYS: Record<IntervalUnit, number> = { day: 1, week: 7, month: 365.25 / 12, year: 365.25 };

/** The length on average, for ranking people and estimating load. */
export const typicalDays = ({ value, unit }: Interval): number => value * TYPICAL_DAYS[unit];

export const describeInterval = ({ value, unit }: Interval): string => t(`due.every.${unit}`, { count: value });
