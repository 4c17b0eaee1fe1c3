import type { AddressBook } from '@/core/import/address-book';

export const addressBook: AddressBook | null = null;
