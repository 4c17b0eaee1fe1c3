import type { Reader } from '../context';
import { type DuePerson, readDuePeople } from '../due/up-next';
import type { Channel, Log } from './log';
import { readLogGroup } from './writes';

export const readHistory = ({ db }: Reader, contactId: string, limit: number): Promise<Log[]> =>
  db
    .selectFrom('logs')
    .selectAll()
    .where('contactId', '=', contactId)
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

export type LogStart = { people: DuePerson[]; edited: Log | null; channel: Channel };

/** What Log entry starts from. The channel is the one last used with the person, or else the one they prefer. */
export async function readLogStart(reader: Reader, contactId: string, editedId: string | null): Promise<LogStart> {
  const group = editedId ? await readLogGroup(reader, editedId) : [];
  const people = await readDuePeople(reader, editedId ? group.map((log) => log.contactId) : [contactId]);
  const [last] = editedId ? group : await readHistory(reader, contactId, 1);
  const preferred = people[0]?.preferredChannel ?? 'none';
  return { people, edited: group[0] ?? null, channel: last?.channel ?? (preferred === 'none' ? 'call' : preferred) };
}
