import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { addressBook } from './address-book';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => {
  const held = new Map();
  return {
    held,
    DEFAULT_ACTION_IDENTIFIER: 'default',
    AndroidImportance: { DEFAULT: 5, NONE: 2 },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => {},
    setNotificationCategoryAsync: async (id, buttons) => held.set(id, buttons),
    scheduleNotificationAsync: async (request) => held.set('request', request),
    getAllScheduledNotificationsAsync: async () => [held.get('request')],
  };
});

jest.mock('expo-contacts', () => {
  const android = require('react-native').Platform.OS === 'android';
  const date = { month: 2, day: 29 };
  const people = Array.from({ length: 1001 }, (_, id) => ({
    id: `${id}`,
    fullName: `Person ${id}`,
    phones: [],
    emails: [],
    birthday: android ? undefined : date,
    dates: android ? [{ label: 'birthday', date }] : [],
  }));
  class Contact {
    constructor(id) {
      this.getDates = () =>
        id === '1' ? Promise.reject(new Error('Malformed date')) : Promise.resolve(people[id].dates);
    }
    static async getAllDetails(fields, { limit, offset }) {
      if (android && fields.includes('dates')) throw new Error('Malformed date');
      return people.slice(offset, offset + limit);
    }
  }
  return { Contact, ContactField: { DATES: 'dates' }, ContactsSortOrder: {} };
});

test('a notification comes back as it was scheduled, with the trigger and buttons that its system needs', async () => {
  const local = { day: '2027-01-20', hour: 18, minute: 0 };
  const reminder = {
    id: 'a',
    at: 1_800_468_000_000,
    local,
    title: 'Ana',
    body: '',
    actions: ['call', 'snooze'],
    contactIds: ['1'],
    stamps: [''],
    route: '/',
  };

  await notifications.schedule(reminder);

  const ios = Platform.OS === 'ios';
  const { trigger, content } = Expo.held.get('request');
  expect(await notifications.pending()).toEqual([reminder]);
  expect(trigger).toEqual(
    ios
      ? { type: 'calendar', year: 2027, month: 1, day: 20, hour: 18, minute: 0 }
      : { type: 'date', date: reminder.at, channelId: 'reminders' },
  );
  expect(Expo.held.get(content.categoryIdentifier).map(({ options }) => options.opensAppToForeground)).toEqual([
    true,
    ios,
  ]);
});

test('every page of the address book is read, and one malformed date costs nobody else theirs', async () => {
  const people = await addressBook.read();

  expect(people).toHaveLength(1001);
  expect(people[1000].events).toMatchObject([{ type: 'birthday', month: 2, day: 29, year: null }]);
});
