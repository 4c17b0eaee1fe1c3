import { clampedDay, type Day, daysBetween, daysInMonth, partsOf } from '../day';

export const EVENT_TYPES = ['birthday', 'anniversary', 'custom'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_LIMITS = { label: 80, remindDaysBefore: 30, firstYear: 1800, lastYear: 2200 };

/** An event this near is worth mentioning. */
export const CLOSE_DAYS = 14;

export type ContactEvent = {
  id: string;
  contactId: string;
  type: EventType;
  label: string | null;
  month: number;
  day: number;
  year: number | null;
  repeatsYearly: boolean;
  remindDaysBefore: number;
};

export type EventFields = Omit<ContactEvent, 'id' | 'contactId'>;
export type EventDate = Pick<ContactEvent, 'month' | 'day' | 'year' | 'repeatsYearly'>;

export const isRealDate = ({ month, day, year }: Omit<EventDate, 'repeatsYearly'>): boolean =>
  month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(month, year);

/** The first time that it falls on or after `from`. 29 February falls on the 28th in other years. */
export function nextOccurrence({ month, day, year, repeatsYearly }: EventDate, from: Day): Day | null {
  const first = repeatsYearly || year === null ? Math.max(partsOf(from).year, year ?? 0) : year;
  const occurrence = clampedDay({ year: first, month, day });
  if (occurrence >= from) return occurrence;
  return repeatsYearly ? clampedDay({ year: first + 1, month, day }) : null;
}

export type Occurrence<Event = EventFields> = { event: Event; on: Day };

/** The nearest of these events, if it is close. */
export function closeEvent<Event extends EventDate>(events: Event[], today: Day): Occurrence<Event> | null {
  let nearest: Occurrence<Event> | null = null;
  for (const event of events) {
    const on = nextOccurrence(event, today);
    if (on && (!nearest || on < nearest.on)) nearest = { event, on };
  }
  return nearest && daysBetween(today, nearest.on) <= CLOSE_DAYS ? nearest : null;
}

/** The age reached, or the years celebrated. Null without a year, and the first time. */
export function yearsAt({ event, on }: Occurrence<EventDate>): number | null {
  const years = event.year === null ? 0 : partsOf(on).year - event.year;
  return years > 0 ? years : null;
}
