import type { Reader, Writer } from '../context';
import { type Day, laterDay } from '../day';
import { Refusal } from '../refusal';
import { t } from '../text/translate';
import { addInterval, effectiveInterval, type Interval, MAX_INTERVAL_VALUE } from './interval';
import { readTimings } from './reschedule';

/** Hides the person until that day. Their due day stays, and so do their events. */
export async function snooze({ db, now }: Writer, id: string, until: Day): Promise<void> {
  await db
    .updateTable('contacts')
    .set((row) => ({ snoozedUntil: until, postponeCount: row('postponeCount', '+', 1), updatedAt: now }))
    .where('id', '=', id)
    .execute();
}

export async function unsnooze({ db, now }: Writer, id: string): Promise<void> {
  await db.updateTable('contacts').set({ snoozedUntil: null, updatedAt: now }).where('id', '=', id).execute();
}

/** Moves the due day on by one interval with no log, and returns it. */
export async function skipRound(writer: Writer, id: string): Promise<Day> {
  const { db, today, now } = writer;
  const [person] = await readTimings(writer, [id]);
  if (!person) throw new Refusal(t('contacts.gone'));
  const nextDueAt = addInterval(laterDay(today, person.nextDueAt), person.interval);
  await db
    .updateTable('contacts')
    .set((row) => ({
      nextDueAt,
      duePinned: true,
      snoozedUntil: null,
      postponeCount: row('postponeCount', '+', 1),
      updatedAt: now,
    }))
    .where('id', '=', id)
    .execute();
  return nextDueAt;
}

const POSTPONES_BEFORE_OFFER = 3;

/** About twice the interval, once the person has been put off a few times running. Otherwise null. */
export async function readLongerInterval({ db }: Reader, id: string): Promise<Interval | null> {
  const person = await db
    .selectFrom('contacts')
    .innerJoin('circles', 'circles.id', 'contacts.circleId')
    .select(['postponeCount', 'intervalValue', 'intervalUnit', 'intervalOverrideValue', 'intervalOverrideUnit'])
    .where('contacts.id', '=', id)
    .executeTakeFirst();
  if (!person || person.postponeCount < POSTPONES_BEFORE_OFFER) return null;
  const { value, unit } = effectiveInterval(person);
  return value * 2 <= MAX_INTERVAL_VALUE ? { value: value * 2, unit } : null;
}
