import { birthday, openTestApp } from '@test/app';
import fc from 'fast-check';
import { editCircle } from '../circles/writes';
import { deleteContacts } from '../contacts/writes';
import { DATA_TABLES } from '../database/tables';
import { skipRound, snooze } from '../due/postpone';
import { changeSettings } from '../settings/writes';
import { backUp } from './back-up';
import { parseBackup } from './format';
import { restore } from './restore';
import { listBackups } from './shelf';
import { takeSnapshot } from './snapshot';

const everything = async (app) => [app.store.settings(), ...(await Promise.all(DATA_TABLES.map(app.rows)))];

async function filled(text = 'words') {
  const app = await openTestApp();
  const id = await app.addPerson('Ana', {
    phones: ['020 7946 0123'],
    emails: ['ana@example.com'],
    messagingHandles: [{ app: 'signal', handle: '' }],
    preferredChannel: 'sms',
    intervalOverrideValue: 3,
    intervalOverrideUnit: 'week',
    company: 'Acme',
    role: 'Chef',
    howWeMet: text,
    tags: ['a'],
    notes: text,
    events: [birthday(2, 29, { label: 'Leap', year: 1992, remindDaysBefore: 3 })],
  });
  await app.log(id, {
    contactIds: [id, await app.addPerson('Ben', { mode: 'archived' })],
    agenda: 'Plans',
    notes: text,
  });
  await app.store.write(skipRound, id);
  await app.store.write(snooze, id, '2027-03-01');
  await app.store.write(editCircle, 'work', { notifyHour: 9, weekdaysOnly: true });
  await app.store.write(changeSettings, { dailyLimit: null, hideNames: true, pausedUntil: '2027-02-01' });
  return app;
}

test('any text, in data with every kind of field, survives backup and restore, and reminders follow at once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      const [app, other] = [await filled(text), await openTestApp({ locale: { tags: ['en-US'], region: 'US' } })];
      await restore(other.store, parseBackup((await takeSnapshot(app.store)).text));
      await other.jobs.settled();
      expect(await everything(other)).toEqual(await everything(app));
      expect(await other.device.notifications.pending()).not.toEqual([]);
    }),
    { seed: 2027, numRuns: 15 },
  );
});

test('the format reads every column that is written', async () => {
  const { text } = await takeSnapshot((await filled()).store);

  for (const table of DATA_TABLES)
    expect(Object.keys(parseBackup(text)[table][0]).sort()).toEqual(Object.keys(JSON.parse(text)[table][0]).sort());
});

test.each([
  ['cut short', (text) => text.slice(0, -9)],
  ['not a Contact Reminder backup', () => '[1]'],
  ['newer version', (text) => text.replace('"version":1', '"version":2')],
  ['contacts.0.circleId', (text) => text.replace('"circleId":"friends"', '"circleId":"gone"')],
  ['events.0.day', (text) => text.replace('"day":29', '"day":30')],
])('a bad file is refused with the cause: %s', async (cause, damage) => {
  const { text } = await takeSnapshot((await filled()).store);

  expect(() => parseBackup(damage(text))).toThrow(cause);
});

test('a full disk keeps the older backups, and stops a restore before it changes anything', async () => {
  const app = await filled();
  await backUp(app.store, 'auto');
  const [before, shelf] = [await everything(app), await app.device.backupStorage.list()];
  const empty = parseBackup((await takeSnapshot((await openTestApp()).store)).text);
  app.device.backupStorage.write = () => Promise.reject(new Error('disk full'));

  await expect(restore(app.store, empty)).rejects.toThrow('disk full');

  expect([await everything(app), await app.device.backupStorage.list()]).toEqual([before, shelf]);
});

test('after a wipe and 90 days of daily use, a backup from before the wipe is still there', async () => {
  const app = await filled();
  await app.jobs.trigger('background');
  const [{ name }] = await listBackups(app.device.backupStorage);
  await app.store.write(
    deleteContacts,
    (await app.rows('contacts')).map(({ id }) => id),
  );

  const id = await app.addPerson('Cy');
  for (let day = 0; day < 90; day++) {
    app.device.system.now += 1000;
    await app.log(id);
    await app.jobs.trigger('background');
    app.passDays(1);
  }

  const names = await app.device.backupStorage.list();
  expect(names).toContain(name);
  expect(names.length).toBeLessThan(20);
});
