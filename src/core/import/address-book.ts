export type AddressBook = Record<string, never>;
