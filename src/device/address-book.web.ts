import type { AddressBook } from '@/core/import/address-book';

// In a browser a vCard file is the address book.
export const addressBook: AddressBook | null = null;
