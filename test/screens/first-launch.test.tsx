import { screen } from '@testing-library/react-native';
import { install, launch, tap } from './launch';

test('acceptance check 1: first launch with no import shows the empty state, and the predefined circles exist', async () => {
  const app = await install({}, { firstLaunch: true });
  await launch();

  await tap('Continue');
  await tap('Allow reminders');
  await tap('Start empty');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  expect(
    (await app.rows('circles')).map(
      ({ name, intervalValue, intervalUnit }) => `${name} ${intervalValue} ${intervalUnit}`,
    ),
  ).toEqual(['Family 1 week', 'Friends 2 week', 'Work 3 month', 'Acquaintances 6 month']);
});
