import { act, screen } from '@testing-library/react-native';
import { deleteContacts } from '@/core/contacts/writes';
import { install, launch, tap } from './launch';

test('acceptance check 11: five people and their logs return after a backup, a wipe and a restore', async () => {
  const app = await install();
  const ids = [];
  for (const name of ['Ana', 'Ben', 'Cy', 'Dev', 'Elin']) ids.push(await app.addPerson(name));
  for (const id of ids) await app.log(id, { notes: 'Caught up' });
  const before = [await app.rows('contacts'), await app.rows('logs')];
  await launch('/settings/backup');

  await tap(/Back up now/);
  await screen.findByText('Backup saved');
  await act(() => app.store.write(deleteContacts, ids));
  await tap(/5 people · 5 logs/);
  await tap('Restore');

  await screen.findByText('Restored');
  expect([await app.rows('contacts'), await app.rows('logs')]).toEqual(before);
});
