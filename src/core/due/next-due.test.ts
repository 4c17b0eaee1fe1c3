import { birthday, openTestApp } from '@test/app';
import fc from 'fast-check';
import { editContact } from '../contacts/writes';
import { addDays, daysBetween } from '../day';
import { nextOccurrence, yearsAt } from '../events/event';
import { dayOf, instantAt, localTime } from '../time';
import { addInterval, INTERVAL_UNITS } from './interval';
import { nextDue } from './next-due';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const ZONES = [
  'Europe/Berlin',
  'America/Phoenix',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
];
const zones = fc.constantFrom(...ZONES);
const dayAfter = (first, most) => fc.integer({ min: 0, max: most }).map((days) => addDays(first, days));
const days = dayAfter('2027-01-01', 800);
const intervals = fc.record({ value: fc.integer({ min: 1, max: 60 }), unit: fc.constantFrom(...INTERVAL_UNITS) });
const rolls = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

test('fuzz stays within its bound, never comes before tomorrow, and leaves a past baseline alone', () => {
  fc.assert(
    fc.property(days, intervals, fc.nat(90), fc.nat(30), rolls, (since, interval, ago, fuzzyPercent, roll) => {
      const [today, baseline] = [addDays(since, ago), addInterval(since, interval)];
      const due = nextDue({ since, interval, events: [], today, fuzzyPercent, roll });
      const bound =
        baseline <= today ? 0 : Math.min(14, Math.floor((daysBetween(since, baseline) * fuzzyPercent) / 100));
      expect(Math.abs(daysBetween(baseline, due))).toBeLessThanOrEqual(bound);
      expect(due > today).toBe(baseline > today);
    }),
  );
});

test('an event in the last quarter, or the week after, becomes the due day whatever the roll', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: 30, max: 47 }), rolls, (since, distance, roll) => {
      const on = addDays(since, distance);
      const events = [birthday(Number(on.slice(5, 7)), Number(on.slice(8)))];
      expect(
        nextDue({ since, interval: { value: 40, unit: 'day' }, events, today: since, fuzzyPercent: 30, roll }),
      ).toBe(on);
    }),
  );
});

test('a reminder hour falls on its own day and hour in every zone', () => {
  fc.assert(
    fc.property(days, zones, fc.integer({ min: 4, max: 22 }), (day, zone, hour) => {
      expect(localTime(instantAt({ day, hour, minute: 0 }, zone), zone)).toEqual({ day, hour, minute: 0 });
    }),
  );
});

test('a log counts from its local day across clock changes, and travel does not move the result', async () => {
  const app = await openTestApp();
  const nearClockChanges = fc.oneof(dayAfter('2027-03-14', 25), dayAfter('2027-08-25', 70));
  await fc.assert(
    fc.asyncProperty(nearClockChanges, fc.nat(23), zones, zones, async (day, hour, zone, destination) => {
      Object.assign(app.device.system, { zone, now: instantAt({ day, hour, minute: 30 }, zone) });
      const id = await app.addPerson('Ana');
      await app.log(id);
      app.device.system.zone = destination;
      await app.store.write(editContact, id, { name: 'Ana Ruiz' });
      expect((await app.person(id)).nextDueAt).toBe(addDays(day, 14));
    }),
    { numRuns: 30 },
  );
});

test('months clamp to the month’s end', () => {
  expect(addInterval('2026-11-30', { value: 3, unit: 'month' })).toBe('2027-02-28');
  expect(addInterval('2028-02-29', { value: 1, unit: 'year' })).toBe('2029-02-28');
});

test('a day is the local one, east and west of UTC', () => {
  expect(dayOf(Date.parse('2027-02-10T08:30+11:00'), 'Australia/Melbourne')).toBe('2027-02-10');
  expect(dayOf(Date.parse('2027-04-05T18:30-07:00'), 'America/Phoenix')).toBe('2027-04-05');
});

test('29 February falls on the 28th, and an age counts across New Year', () => {
  expect(nextOccurrence(birthday(2, 29), '2027-01-06')).toBe('2027-02-28');
  const event = birthday(1, 2, { year: 1990 });
  expect(yearsAt({ event, on: nextOccurrence(event, '2027-12-10') })).toBe(38);
});
