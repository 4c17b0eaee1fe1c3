import { byContact } from '../contacts/contact';
import type { Reader } from '../context';
import { among } from '../database/bulk';
import type { ContactEvent } from './event';

export async function readEventsByContact({ db }: Reader, contactIds: string[]): Promise<Map<string, ContactEvent[]>> {
  const events = db.selectFrom('events').selectAll().where('contactId', 'in', among(contactIds));
  return byContact(await events.orderBy('month').orderBy('day').execute());
}
