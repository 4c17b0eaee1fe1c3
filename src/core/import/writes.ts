import { blankContact, contactRow, type Mode } from '../contacts/contact';
import { newContact } from '../contacts/writes';
import type { Writer } from '../context';
import { insertRows, updateRows } from '../database/bulk';
import { readTimings, reschedule, spreadOverIntervals } from '../due/reschedule';
import type { IncomingPerson } from './incoming';

/** More people than this get their first due days spread, unless the user says otherwise. */
export const SPREAD_ABOVE = 10;

export type ImportChoices = { circleId: string; mode: Mode; spread: boolean };

export async function importPeople(
  writer: Writer,
  people: IncomingPerson[],
  { circleId, mode, spread }: ImportChoices,
): Promise<void> {
  const added = people.map(({ events, uid, deviceContactId, ...fields }) => ({
    contact: { ...newContact(writer, { ...blankContact(circleId), ...fields, mode }), uid, deviceContactId },
    events,
  }));
  await insertRows(
    writer.db,
    'contacts',
    added.map(({ contact }) => contactRow(contact)),
  );
  await insertRows(
    writer.db,
    'events',
    added.flatMap(({ contact, events }) =>
      events.map((event) => ({ ...event, id: writer.newId(), contactId: contact.id })),
    ),
  );
  const ids = added.map(({ contact }) => contact.id);
  if (spread && ids.length > SPREAD_ABOVE)
    await updateRows(writer.db, 'contacts', spreadOverIntervals(writer, await readTimings(writer, ids)));
  else await reschedule(writer, ids, 'log');
}
