import { groupBy } from 'remeda';
import type { Contact } from '../contacts/contact';
import type { Reader, Writer } from '../context';
import { among, updateRows } from '../database/bulk';
import { readEventsByContact } from '../events/reads';
import { dayOf } from '../time';
import { effectiveInterval, type Interval, intervalDaysFrom } from './interval';
import { nextDue, spreadDay } from './next-due';

type Timing = Pick<Contact, 'id' | 'lastContactAt' | 'createdAt' | 'fuzzy' | 'nextDueAt' | 'duePinned'> & {
  interval: Interval;
};
type DueChange = Pick<Contact, 'id' | 'nextDueAt' | 'duePinned'>;

/** Which input of the due day has changed. `details` are the fuzzy switch and the events. */
export type Cause = 'log' | 'interval' | 'details';

export async function readTimings({ db }: Reader, ids: string[]): Promise<Timing[]> {
  const rows = await db
    .selectFrom('contacts')
    .innerJoin('circles', 'circles.id', 'contacts.circleId')
    .select(['contacts.id', 'lastContactAt', 'contacts.createdAt', 'fuzzy', 'nextDueAt', 'duePinned'])
    .select(['intervalValue', 'intervalUnit', 'intervalOverrideValue', 'intervalOverrideUnit'])
    .where('contacts.id', 'in', among(ids))
    .orderBy('nextDueAt')
    .execute();
  return rows.map((row) => ({ ...row, interval: effectiveInterval(row) }));
}

/** Someone who was spread and has no log yet has no real day to count from. */
const staysSpread = (person: Timing): boolean => person.duePinned && person.lastContactAt === null;

/** Even first due days over each interval, in the order given. */
export function spreadOverIntervals(writer: Writer, people: { id: string; interval: Interval }[]): DueChange[] {
  const groups = groupBy(people, ({ interval }) => `${interval.value} ${interval.unit}`);
  return Object.values(groups).flatMap((group) => {
    const span = intervalDaysFrom(writer.today, group[0].interval);
    const roll = writer.random();
    return group.map(({ id }, index) => ({
      id,
      nextDueAt: spreadDay(writer.today, span, index, group.length, roll),
      duePinned: true,
    }));
  });
}

/** Call after changing an input of these people's due days, and at no other time: each call rolls the fuzz anew. */
export async function reschedule(writer: Writer, ids: string[], cause: Cause): Promise<void> {
  if (ids.length === 0) return;
  const people = await readTimings(writer, ids);
  const events = await readEventsByContact(writer, ids);
  const keepsPin = (person: Timing): boolean =>
    cause === 'details' ? person.duePinned : cause === 'interval' && staysSpread(person);

  const computed = people
    .filter((person) => !keepsPin(person))
    .map(({ id, lastContactAt, createdAt, interval, fuzzy }) => ({
      id,
      nextDueAt: nextDue({
        since: dayOf(lastContactAt ?? createdAt, writer.zone),
        interval,
        events: events.get(id) ?? [],
        today: writer.today,
        fuzzyPercent: fuzzy ? writer.settings.fuzzyPercent : 0,
        roll: writer.random(),
      }),
      duePinned: false,
    }));
  const spread = cause === 'interval' ? spreadOverIntervals(writer, people.filter(keepsPin)) : [];
  await updateRows(writer.db, 'contacts', [...computed, ...spread]);
}

/** Runs `change`, then reschedules those of these people whose effective interval it altered. */
export async function followingIntervals(writer: Writer, ids: string[], change: () => Promise<unknown>): Promise<void> {
  const describe = ({ id, interval }: Timing): string => `${id} ${interval.value} ${interval.unit}`;
  const before = new Set((await readTimings(writer, ids)).map(describe));
  await change();
  const altered = (await readTimings(writer, ids))
    .filter((person) => !before.has(describe(person)))
    .map(({ id }) => id);
  if (altered.length === 0) return;
  await writer.db.updateTable('contacts').set({ postponeCount: 0 }).where('id', 'in', among(altered)).execute();
  await reschedule(writer, altered, 'interval');
}
