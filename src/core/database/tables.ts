import type { Kysely } from 'kysely';
import type { Circle } from '../circles/circle';
import type { ContactRow } from '../contacts/contact';
import type { ContactEvent } from '../events/event';
import type { LogRow } from '../logs/log';

/** The user's own data. A change to it can be undone, and is a reason to reconcile and to back up. */
export type DataTables = {
  circles: Circle;
  contacts: ContactRow;
  events: ContactEvent;
  logs: LogRow;
};

/** Each comes after the tables that it refers to. */
export const DATA_TABLES = ['circles', 'contacts', 'events', 'logs'] as const satisfies (keyof DataTables)[];

/** `value` is JSON. */
type KeyedValue = { key: string; value: string };

export type Tables = DataTables & { settings: KeyedValue; cells: KeyedValue };

export type Database = Kysely<Tables>;

// SQLite has neither booleans nor lists. The dialect gives columns of these names their types back.
export const BOOLEAN_COLUMNS = ['isPredefined', 'weekdaysOnly', 'fuzzy', 'duePinned', 'repeatsYearly'];
export const JSON_COLUMNS = ['phones', 'internationalPhones', 'emails', 'messagingHandles', 'tags'];
