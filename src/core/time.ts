import { CalendarDateTime, fromAbsolute } from '@internationalized/date';
import { type Day, dayFrom, partsOf } from './day';

/** Milliseconds since 1970 in UTC. */
export type Instant = number;

/** What a wall clock and calendar show. */
export type LocalTime = { day: Day; hour: number; minute: number };

export function localTime(instant: Instant, zone: string): LocalTime {
  const zoned = fromAbsolute(instant, zone);
  return { day: dayFrom(zoned), hour: zoned.hour, minute: zoned.minute };
}

export const dayOf = (instant: Instant, zone: string): Day => localTime(instant, zone).day;

/** A time that a clock change skips comes an hour later; one that it repeats is the first of the two. */
export function instantAt({ day, hour, minute }: LocalTime, zone: string): Instant {
  const date = partsOf(day);
  return new CalendarDateTime(date.year, date.month, date.day, hour, minute).toDate(zone).getTime();
}

export const startOfDay = (day: Day, zone: string): Instant => instantAt({ day, hour: 0, minute: 0 }, zone);
