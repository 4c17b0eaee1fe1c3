import { unique } from 'remeda';
import { CONTACT_LIMITS, type ContactFields, digitsOf } from '../contacts/contact';
import { EVENT_LIMITS, type EventFields, type EventType, isRealDate } from '../events/event';
import { cutTo, fitsIn, oneLine } from '../text/characters';
import { t } from '../text/translate';

/** Someone as a file or the address book describes them, already named and within the app's limits. */
export type IncomingPerson = Pick<
  ContactFields,
  'name' | 'phones' | 'emails' | 'company' | 'role' | 'tags' | 'notes'
> & {
  uid: string | null;
  deviceContactId: string | null;
  events: EventFields[];
};

/** Something that was skipped or cut. Both parts are translated. */
export type Problem = { where: string; reason: string };

export type Incoming = { people: IncomingPerson[]; problems: Problem[] };

export type RawPerson = Partial<IncomingPerson> & { nickname?: string };

/** Null when there is no such day. A year that stands for "unknown", such as Apple's 1604, is dropped. */
export function yearlyEvent(
  type: EventType,
  label: string | null,
  date: { year?: number | null; month: number; day: number },
): EventFields | null {
  const year =
    date.year && date.year >= EVENT_LIMITS.firstYear && date.year <= EVENT_LIMITS.lastYear ? date.year : null;
  const event = { type, label, month: date.month, day: date.day, year, repeatsYearly: true, remindDaysBefore: 0 };
  return isRealDate(event) ? event : null;
}

const eventKey = ({ type, month, day }: EventFields): string => `${type} ${month} ${day}`;

const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Names the person, keeps them within the limits and adds them, noting whatever was cut or skipped. */
export function addIncoming({ people, problems }: Incoming, where: string, raw: RawPerson): void {
  const clean = (text = ''): string => oneLine(text.replace(DIRECTION_MARKS, '').replaceAll('\0', ''));
  function within(limit: number, written = ''): string {
    const text = clean(written);
    if (fitsIn(text, limit)) return text;
    problems.push({ where, reason: t('files.cut', { text: cutTo(text, 20), limit }) });
    return cutTo(text, limit).trim();
  }
  const phones = unique((raw.phones ?? []).map(clean)).filter((phone) => digitsOf(phone) !== '');
  const emails = unique((raw.emails ?? []).map(clean)).filter((email) => email.includes('@'));
  const name = [raw.name, raw.nickname, raw.company, phones[0], emails[0]].map(clean).find(Boolean);
  if (!name) {
    problems.push({ where, reason: t('files.nameless') });
    return;
  }
  people.push({
    uid: raw.uid || null,
    deviceContactId: raw.deviceContactId ?? null,
    name: within(CONTACT_LIMITS.name, name.normalize('NFC')),
    phones,
    emails,
    company: within(CONTACT_LIMITS.label, raw.company),
    role: within(CONTACT_LIMITS.label, raw.role),
    tags: unique((raw.tags ?? []).map((tag) => within(CONTACT_LIMITS.tag, tag))).filter(Boolean),
    notes: raw.notes?.trim() ?? '',
    events: [...new Map((raw.events ?? []).map((event) => [`${eventKey(event)} ${event.label}`, event])).values()].map(
      (event) => ({
        ...event,
        label: within(EVENT_LIMITS.label, event.label ?? '') || null,
      }),
    ),
  });
}
