import type { AddressBook, AddressBookAccess } from '@/core/import/address-book';
import type { RawPerson } from '@/core/import/incoming';

export type FakeAddressBook = AddressBook & { access: AddressBookAccess; people: RawPerson[]; settingsOpened: boolean };

export function createFakeAddressBook(): FakeAddressBook {
  const book: FakeAddressBook = {
    access: 'granted',
    people: [],
    settingsOpened: false,
    requestAccess: async () => book.access,
    widenAccess: async () => void Object.assign(book, { access: 'granted' }),
    openSettings: async () => void Object.assign(book, { settingsOpened: true }),
    read: async () => book.people,
  };
  return book;
}
