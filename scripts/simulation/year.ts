import { createFakeDevice } from '@test/fakes/device';
import { countBy, range } from 'remeda';
import { createPredefinedCircles } from '@/core/circles/predefined';
import { addCircle } from '@/core/circles/writes';
import type { Reader } from '@/core/context';
import { openDatabase } from '@/core/database/open';
import { addDays, type Day, daysBetween, partsOf } from '@/core/day';
import { addIncoming, type Incoming, yearlyEvent } from '@/core/import/incoming';
import { importPeople } from '@/core/import/writes';
import type { Job } from '@/core/jobs';
import { addLog } from '@/core/logs/writes';
import { openStore, type Store } from '@/core/store';
import { instantAt } from '@/core/time';
import type { User } from './users';

const YEAR = 365;
const FORGOTTEN_DAYS = 60;

export type Figures = Record<
  | 'mostADay'
  | 'mostPending'
  | 'twice'
  | 'longestSilence'
  | 'forgotten'
  | 'mostFirstDue'
  | 'missedBirthdays'
  | 'withoutOwn',
  number
>;

type Person = { id: string; name: string; nextDueAt: Day };

const readPeople = ({ db }: Reader): Promise<Person[]> =>
  db.selectFrom('contacts').select(['id', 'name', 'nextDueAt']).execute();

/** Imports the user's people, and returns the coming birthdays by name. */
async function moveIn(store: Store, user: User, spread: boolean): Promise<Map<string, Day>> {
  const birthdays = new Map<string, Day>();
  await store.write(createPredefinedCircles);
  let number = 0;
  for (const { count, interval } of user.groups) {
    const incoming: Incoming = { people: [], problems: [] };
    for (const _ of range(0, count)) {
      const name = `Person${1000 + number++}`;
      const on = addDays(store.moment().today, 1 + Math.floor(store.device.random() * (YEAR - 1)));
      const event = number <= user.birthdays && yearlyEvent('birthday', null, { ...partsOf(on), year: null });
      if (event) birthdays.set(name, on);
      addIncoming(incoming, name, { name, events: event ? [event] : [] });
    }
    const circle = {
      name: `${number}`,
      color: '#000',
      intervalValue: interval.value,
      intervalUnit: interval.unit,
      notifyHour: null,
      weekdaysOnly: false,
    };
    await store.write(importPeople, incoming.people, {
      circleId: (await store.write(addCircle, circle)).value,
      mode: 'keepInTouch',
      spread,
    });
  }
  return birthdays;
}

/** Lives a year on the real store. The fake scheduler throws on a time in the past, which fails the run. */
export async function liveYear(user: User, seed: number, schedule: Job['run'], spread: boolean): Promise<Figures> {
  const device = createFakeDevice({ seed, now: `${addDays('2027-01-06', seed * 11)}T10:00:00Z` });
  const store = await openStore(device, await openDatabase(device.databases));
  const start = store.moment().today;
  const unannounced = await moveIn(store, user, spread);
  let people = await store.read(readPeople);
  const awaitingOwn = new Map(people.map(({ id, nextDueAt }) => [id, nextDueAt]));
  const mostFirstDue = Math.max(...Object.values(countBy(people, ({ nextDueAt }) => nextDueAt)));
  const figures = { mostADay: 0, mostPending: 0, twice: 0, longestSilence: 0 };
  const [seen, lastNamed] = [new Set<string>(), new Map<string, Day>()];
  let silence = 0;

  async function open(): Promise<void> {
    await schedule(store, new Set(['foreground']));
    figures.mostPending = Math.max(figures.mostPending, (await device.notifications.pending()).length);
    people = await store.read(readPeople);
  }

  await open();
  for (const index of range(0, YEAR + 1)) {
    const day = addDays(start, index);
    device.system.now = instantAt({ day, hour: 21, minute: 0 }, device.system.zone);
    const delivered = device.notifications.deliver();
    const contactIds = new Set<string>();
    for (const { id, title, body, actions, contactIds: about } of delivered) {
      const text = `${title} ${body}`;
      const names: string[] = text.match(/Person\d+/g) ?? [];
      if (seen.has(`${day} ${text}`)) figures.twice++;
      seen.add(`${day} ${text}`);
      for (const name of names) {
        lastNamed.set(name, day);
        const ahead = daysBetween(day, unannounced.get(name) ?? start);
        if (ahead >= 0 && ahead <= 14 && (text.includes('Birthday') || text.includes(`${name} (`)))
          unannounced.delete(name);
      }
      if (actions.length > 0 && awaitingOwn.get(about[0] ?? '') === day) awaitingOwn.delete(about[0] ?? '');
      if (device.random() < user.answers(index))
        for (const person of people) if (names.includes(person.name)) contactIds.add(person.id);
      await device.notifications.dismiss(id);
    }
    silence = delivered.length === 0 && people.some(({ nextDueAt }) => nextDueAt < day) ? silence + 1 : 0;
    figures.longestSilence = Math.max(figures.longestSilence, silence);
    figures.mostADay = Math.max(figures.mostADay, delivered.length);
    if (contactIds.size > 0)
      await store.write(addLog, {
        contactIds: [...contactIds],
        occurredAt: device.now(),
        channel: 'call',
        agenda: '',
        notes: '',
      });
    if (contactIds.size > 0 || user.opens(index)) await open();
  }

  const longAgo = addDays(start, YEAR - FORGOTTEN_DAYS);
  const forgotten = people.filter(
    ({ name, nextDueAt }) => nextDueAt <= longAgo && (lastNamed.get(name) ?? start) <= longAgo,
  ).length;
  return { ...figures, forgotten, mostFirstDue, missedBirthdays: unannounced.size, withoutOwn: awaitingOwn.size };
}
