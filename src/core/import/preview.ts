import { digitsOf } from '../contacts/contact';
import { internationalPhone } from '../contacts/phone';
import type { Reader } from '../context';
import { fold } from '../text/characters';
import type { IncomingPerson } from './incoming';

/** `sameName`: someone here has the name and nothing else in common, so the user decides. */
export type Candidate = { person: IncomingPerson; status: 'new' | 'here' | 'sameName'; searchName: string };

type Identity = Pick<IncomingPerson, 'name' | 'phones' | 'emails' | 'uid' | 'deviceContactId'>;

/**
 * The marks by which someone is recognised. An address-book id needs a second sign, since another phone reuses ids,
 * and a number needs the name, since a household shares one.
 */
function marksOf({ name, emails, uid, deviceContactId }: Identity, numbers: string[]): string[] {
  const ways = [...numbers, ...emails.map((email) => email.toLowerCase())];
  const folded = fold(name);
  return [
    ...(uid ? [`uid\n${uid}`] : []),
    ...(deviceContactId ? [folded, ...ways].map((sign) => `device\n${deviceContactId}\n${sign}`) : []),
    ...(ways.length > 0 ? ways : ['']).map((way) => `name\n${folded}\n${way}`),
  ];
}

/** Sorts the incoming people against those here, and against those earlier in the same source. */
export async function previewImport({ db, region }: Reader, people: IncomingPerson[]): Promise<Candidate[]> {
  const stored = await db
    .selectFrom('contacts')
    .select(['name', 'searchName', 'phones', 'internationalPhones', 'emails', 'uid', 'deviceContactId'])
    .execute();
  const names = new Set(stored.map(({ searchName }) => searchName));
  const known = new Set(
    stored.flatMap((contact) =>
      marksOf(
        contact,
        contact.phones.map((phone, index) => contact.internationalPhones[index] ?? digitsOf(phone)),
      ),
    ),
  );
  return people.map((person) => {
    const marks = marksOf(
      person,
      person.phones.map((phone) => internationalPhone(phone, region) ?? digitsOf(phone)),
    );
    const searchName = fold(person.name);
    if (marks.some((mark) => known.has(mark))) return { person, searchName, status: 'here' };
    for (const mark of marks) known.add(mark);
    return { person, searchName, status: names.has(searchName) ? 'sameName' : 'new' };
  });
}
