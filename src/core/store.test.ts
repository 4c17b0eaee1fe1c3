import { birthday, openTestApp } from '@test/app';
import { defineCell } from './cell';
import { deleteContacts, editContact } from './contacts/writes';
import { DATA_TABLES } from './database/tables';
import { changeSettings } from './settings/writes';

const everything = (app) => Promise.all(DATA_TABLES.map(app.rows));
const draft = defineCell('draft', '');

test('a write that fails changes nothing, cells and settings included', async () => {
  const app = await openTestApp();
  const id = await app.addPerson('Ana');
  const before = await everything(app);

  const failing = app.store.write(async (writer) => {
    await deleteContacts(writer, [id]);
    writer.setCell(draft, 'lost');
    writer.setSettings({ notifyHour: 9 });
    throw new Error('disk full');
  });

  await expect(failing).rejects.toThrow('disk full');
  expect(await everything(app)).toEqual(before);
  expect([app.store.cell(draft), app.store.settings().notifyHour]).toEqual(['', 18]);
});

test('undo brings back a deleted person with all that hung on them', async () => {
  const app = await openTestApp();
  const id = await app.addPerson("Ana O'Neil; --", { events: [birthday(2, 29)], tags: ['it’s "quoted"'] });
  await app.log(id, { notes: "line one;\nline 'two' 🎉" });
  const before = await everything(app);

  const deleted = await app.store.write(deleteContacts, [id]);
  expect(await app.rows('logs')).toEqual([]);
  await deleted.undo();

  expect(await everything(app)).toEqual(before);
});

test('undo survives a saved draft, but not a later change to the data', async () => {
  const app = await openTestApp();
  const id = await app.addPerson('Ana');
  const first = await app.log(id);
  await app.store.setCell(draft, 'typing');
  await first.undo();
  expect(await app.rows('logs')).toEqual([]);

  const second = await app.log(id);
  await app.store.write(editContact, id, { name: 'Ana Ruiz' });
  await expect(second.undo()).rejects.toThrow('can’t be undone');
  expect(await app.rows('logs')).toHaveLength(1);
});

test('data, settings and cells are there after a restart', async () => {
  const app = await openTestApp();
  const id = await app.addPerson('Ana');
  await app.store.write(changeSettings, { notifyHour: 9 });
  await app.store.setCell(draft, 'half a note');

  const again = await openTestApp(app.device);

  expect((await again.person(id)).name).toBe('Ana');
  expect([again.store.settings().notifyHour, again.store.cell(draft)]).toEqual([9, 'half a note']);
  expect(await again.rows('circles')).toHaveLength(4);
});

test('a NUL or half an emoji does not cut a note short', async () => {
  const app = await openTestApp();
  await app.log(await app.addPerson('Ana'), { notes: 'before\0after \ud83c 🎉' });

  expect((await app.rows('logs'))[0].notes).toBe('beforeafter \ufffd 🎉');
});
