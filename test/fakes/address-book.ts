import type { AddressBook } from '@/core/import/address-book';
import type { FakeSystem } from './system';

export type FakeAddressBook = AddressBook;

export const createFakeAddressBook = (_system: FakeSystem): FakeAddressBook => ({});
