import { type SelectQueryBuilder, sql } from 'kysely';
import type { Circle } from '../circles/circle';
import type { Reader } from '../context';
import type { Tables } from '../database/tables';
import type { ContactEvent } from '../events/event';
import { readEventsByContact } from '../events/reads';
import { searchWords } from '../text/characters';
import type { Contact, Mode } from './contact';

export type Person = { contact: Contact; circle: Circle; events: ContactEvent[] };

export async function readPerson(reader: Reader, id: string): Promise<Person | null> {
  const { db } = reader;
  const contact = await db.selectFrom('contacts').selectAll().where('id', '=', id).executeTakeFirst();
  if (!contact) return null;
  const circle = await db
    .selectFrom('circles')
    .selectAll()
    .where('id', '=', contact.circleId)
    .executeTakeFirstOrThrow();
  return { contact, circle, events: (await readEventsByContact(reader, [id])).get(id) ?? [] };
}

/** `query` is looked for in names, companies, tags, numbers and notes. */
export type ContactFilter = { query: string; circleId?: string; mode?: Mode; snoozed?: boolean };

function matching(
  { db, today }: Reader,
  { query, circleId, mode, snoozed }: ContactFilter,
): SelectQueryBuilder<Tables, 'contacts', object> {
  let people = db.selectFrom('contacts');
  if (circleId) people = people.where(sql`+circleId`, '=', circleId);
  if (mode) people = people.where(sql`+mode`, '=', mode);
  if (snoozed) people = people.where('snoozedUntil', '>', today);
  for (const word of searchWords(query)) people = people.where(sql<boolean>`instr(searchText, ${word})`);
  return people;
}

export type ContactListing = Pick<Contact, 'id' | 'name' | 'mode' | 'nextDueAt' | 'snoozedUntil' | 'lastContactAt'> & {
  circleName: string;
  color: string;
};

export function readContacts(reader: Reader, filter: ContactFilter, limit: number): Promise<ContactListing[]> {
  const [word] = searchWords(filter.query);
  return matching(reader, filter)
    .innerJoin('circles', 'circles.id', 'contacts.circleId')
    .select([
      'contacts.id',
      'contacts.name',
      'mode',
      'nextDueAt',
      'snoozedUntil',
      'lastContactAt',
      'circles.name as circleName',
      'color',
    ])
    .$if(word !== undefined, (people) => people.orderBy(sql`instr(' ' || searchName, ${` ${word}`}) = 0`))
    .orderBy('searchName')
    .limit(limit)
    .execute();
}

export async function readContactIds(reader: Reader, filter: ContactFilter): Promise<string[]> {
  return (await matching(reader, filter).select('id').execute()).map(({ id }) => id);
}
