import { addDays, type Day, daysBetween, laterDay } from '../day';
import { type EventDate, nextOccurrence } from '../events/event';
import { addInterval, type Interval } from './interval';

const MAX_FUZZ_DAYS = 14;
const ALIGN_SHARE_BEFORE = 0.25;
const ALIGN_DAYS_AFTER = 7;

export type DueInputs = {
  /** The day of the latest log, or the day the person was added. */
  since: Day;
  interval: Interval;
  events: EventDate[];
  today: Day;
  /** 0 when fuzz is off. */
  fuzzyPercent: number;
  /** From 0 up to, but not including, 1. */
  roll: number;
};

export function nextDue({ since, interval, events, today, fuzzyPercent, roll }: DueInputs): Day {
  const baseline = addInterval(since, interval);
  const length = daysBetween(since, baseline);

  function eventNear(due: Day): Day | undefined {
    if (events.length === 0) return undefined;
    const from = laterDay(addDays(due, -Math.floor(length * ALIGN_SHARE_BEFORE)), addDays(laterDay(today, since), 1));
    const until = addDays(due, Math.min(ALIGN_DAYS_AFTER, length));
    return events
      .flatMap((event) => nextOccurrence(event, from) ?? [])
      .filter((day) => day <= until)
      .sort()[0];
  }

  const aligned = eventNear(baseline);
  if (aligned || baseline <= today) return aligned ?? baseline;

  const latest = Math.min(MAX_FUZZ_DAYS, Math.floor((length * fuzzyPercent) / 100));
  const earliest = Math.max(-latest, 1 - daysBetween(today, baseline));
  const fuzzed = addDays(baseline, earliest + Math.floor(roll * (latest - earliest + 1)));
  return eventNear(fuzzed) ?? fuzzed;
}

/**
 * The day for person `index` of `count`, evenly over the `span` days from tomorrow. `roll` shifts them all within one
 * step, so that people placed one at a time spread out too.
 */
export const spreadDay = (today: Day, span: number, index: number, count: number, roll: number): Day =>
  addDays(today, 1 + Math.min(span - 1, Math.floor(((index + roll) * span) / count)));
