import { type Day, daysBetween } from '../day';
import { formatDay, formatDayAs, joinFacts } from '../text/format';
import { t } from '../text/translate';
import { type EventFields, type Occurrence, yearsAt } from './event';

export const eventName = ({ label, type }: Pick<EventFields, 'label' | 'type'>): string =>
  label || t(`events.type.${type}`);

/** "turns 38" or "10 years". */
export function describeYears(occurrence: Occurrence): string | null {
  const count = yearsAt(occurrence);
  if (count === null) return null;
  return occurrence.event.type === 'birthday' ? t('events.turns', { count }) : t('events.years', { count });
}

function describeWhen({ event: fields, on }: Occurrence, today: Day): string {
  const event = eventName(fields);
  const days = daysBetween(today, on);
  if (days === 0) return t('events.today', { event });
  if (days === 1) return t('events.tomorrow', { event });
  if (days < 7) return t('events.onWeekday', { event, weekday: formatDayAs(on, 'weekday') });
  return t('events.onDate', { event, date: formatDay(on, today) });
}

/** "Birthday on Friday · turns 38". */
export const describeOccurrence = (occurrence: Occurrence, today: Day): string =>
  joinFacts(describeWhen(occurrence, today), describeYears(occurrence));
