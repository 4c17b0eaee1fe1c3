import { act, screen, waitFor } from '@testing-library/react-native';
import { install, launch, tap } from './launch';

async function withReminder(fields = {}) {
  const app = await install();
  const id = await app.addPerson('Ana', fields);
  await app.jobs.settled();
  app.passDays(14.4);
  const [reminder] = app.device.notifications.deliver();
  return { app, id, press: (action) => act(() => app.device.notifications.tap(reminder, action)) };
}

test('acceptance check 9: Call in the notification opens the dialer with the number, once, from a cold start', async () => {
  const { app, press } = await withReminder({ phones: ['020 7946 0123'] });

  await press('call');
  await launch();
  await waitFor(() => expect(app.device.openedLinks).toEqual(['tel:+442079460123']));
  await press('call');

  expect(app.device.openedLinks).toHaveLength(1);
});

test('Call for someone with no number opens Contact detail', async () => {
  const { press } = await withReminder();
  await launch();

  await press('call');

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

test('Message falls back to SMS when the preferred app is missing', async () => {
  const { app, press } = await withReminder({
    phones: ['020 7946 0123'],
    messagingHandles: [{ app: 'signal', handle: '' }],
  });
  app.device.missingApps = ['sgnl'];
  await launch();

  await press('message');

  expect(app.device.openedLinks).toEqual(['sms:+442079460123']);
});

test('Snooze puts the person off until tomorrow, once', async () => {
  const { app, id, press } = await withReminder();
  await launch();

  await press('snooze');
  await press('snooze');

  expect(await app.person(id)).toMatchObject({ snoozedUntil: '2027-01-21', postponeCount: 1 });
});

test('a denied permission shows a banner that leads to the system’s settings', async () => {
  const { device } = await install();
  device.notifications.state.permission = 'blocked';
  await launch();

  await tap('Open settings');

  expect(device.notifications.state.openedPages).toEqual(['app']);
});

test('Settings changes the notification time, and Reminder health shows it', async () => {
  const app = await install();
  await app.addPerson('Ana');
  await launch('/settings');

  await tap(/Notification time/);
  await tap(/^0?9:00/, 'radio');
  await tap(/Reminder health/);

  expect(await screen.findByText(/^20 January, 0?9:00$/)).toBeOnTheScreen();
});
