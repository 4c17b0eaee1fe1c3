import { screen } from '@testing-library/react-native';
import { install, launch, tap } from './launch';

async function importTwoOfThree() {
  const app = await install();
  app.device.addressBook.people = ['Ana', 'Ben', 'Cy'].map((name, index) => ({
    name,
    deviceContactId: `${index}`,
    phones: [`020 7946 012${index}`],
  }));
  await launch();
  await tap('Import');
  await tap(/From your address book/);
  await tap(/Ana/, 'checkbox');
  await tap(/Ben/, 'checkbox');
  await tap('Friends', 'radio');
  await tap('Import 2 people');
  await screen.findByText('Imported 2 people');
  return app;
}

test('acceptance check 2: two of three imported into Friends are due in 14 days, give or take the fuzz', async () => {
  const contacts = await (await importTwoOfThree()).rows('contacts');

  expect(contacts.map(({ name }) => name).sort()).toEqual(['Ana', 'Ben']);
  for (const { nextDueAt } of contacts) expect(nextDueAt).toMatch(/^2027-01-(18|19|20|21|22)$/);
});

test('acceptance check 3: importing the same two again adds nobody', async () => {
  const app = await importTwoOfThree();

  await tap('Contacts', /tab|button/);
  await tap('Import');
  await tap(/From your address book/);
  expect(await screen.findAllByText('Already here')).toHaveLength(2);
  await tap('Select all');
  await tap('Import 1 person');
  await screen.findByText('Imported 1 person');

  expect((await app.rows('contacts')).map(({ name }) => name).sort()).toEqual(['Ana', 'Ben', 'Cy']);
});

test('denied access explains the settings and keeps adding by hand', async () => {
  const { device } = await install();
  device.addressBook.access = 'blocked';
  await launch('/import');

  await tap(/From your address book/);
  await tap('Open settings');

  expect(device.addressBook.settingsOpened).toBe(true);
  expect(screen.getByText('Add someone by hand')).toBeOnTheScreen();
});

test('limited access offers to share more', async () => {
  const { device } = await install();
  device.addressBook.access = 'limited';
  await launch('/import');

  await tap(/From your address book/);
  await tap('Share more');

  expect(device.addressBook.access).toBe('granted');
});

test('a file that is no vCard is refused with the cause', async () => {
  const { device } = await install();
  device.offerFile('notes.txt', 'milk, eggs');
  await launch('/import');

  await tap(/From a file/);

  expect(await screen.findByText(/not a vCard file/)).toBeOnTheScreen();
});
