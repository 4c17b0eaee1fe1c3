import type { EventFields, EventType } from '../events/event';
import { Refusal } from '../refusal';
import { t } from '../text/translate';
import { addIncoming, type Incoming, yearlyEvent } from './incoming';
import { cardsIn, type Property, partsIn, unescaped } from './vcard-lines';

const MAX_PEOPLE = 50_000;

const DATE = /^(?:(\d{4})|--?)[-/.]?(\d\d)[-/.]?(\d\d)(?:[T\s].*)?$/;

// Android's event types, by number.
const ANDROID_EVENTS: Record<string, EventType> = { 1: 'anniversary', 3: 'birthday' };

type WrittenEvent = { type: EventType; label: string | null; date: string };

function writtenEvent({ group, name, value }: Property, card: Property[]): WrittenEvent | null {
  if (name === 'BDAY') return { type: 'birthday', label: null, date: value };
  if (/^(X-(MS-|EVOLUTION-)?)?ANNIVERSARY$/.test(name)) return { type: 'anniversary', label: null, date: value };
  if (name === 'X-ABDATE') {
    const written = card.find((other) => other.name === 'X-ABLABEL' && other.group === group)?.value ?? '';
    const label = unescaped(written).replace(/^_\$!<(.*)>!\$_$/, '$1');
    return /^anniversary$/i.test(label)
      ? { type: 'anniversary', label: null, date: value }
      : { type: 'custom', label, date: value };
  }
  if (name !== 'X-ANDROID-CUSTOM' || !value.includes('/contact_event;')) return null;
  const [, date = '', kind = '', label = ''] = partsIn(value, ';');
  return { type: ANDROID_EVENTS[kind] ?? 'custom', label, date };
}

function eventsOf(card: Property[], report: (reason: string) => void): EventFields[] {
  return card.flatMap((property) => {
    const written = writtenEvent(property, card);
    const text = written?.date.trim();
    if (!written || !text) return [];
    const [, year, month, day] = DATE.exec(text) ?? [];
    const event = yearlyEvent(written.type, written.label, {
      year: Number(year),
      month: Number(month),
      day: Number(day),
    });
    if (!event) report(t('files.badDate', { text: text.slice(0, 40) }));
    return event ?? [];
  });
}

function addCard(incoming: Incoming, where: string, card: Property[]): void {
  const all = (name: string): Property[] => card.filter((property) => property.name === name);
  const first = (name: string): string => all(name)[0]?.value ?? '';
  const [family, given, middle, prefix, suffix] = partsIn(first('N'), ';');
  addIncoming(incoming, where, {
    uid: first('UID').trim(),
    name: unescaped(first('FN')).trim() || [prefix, given, middle, family, suffix].join(' '),
    nickname: partsIn(first('NICKNAME'), ',')[0],
    company: partsIn(first('ORG'), ';')[0],
    role: unescaped(first('TITLE')),
    // A fax or pager must never be the number that Call dials.
    phones: all('TEL')
      .filter(({ parameters }) => !/FAX|PAGER/.test(parameters) || /VOICE|CELL/.test(parameters))
      .map(({ value }) => unescaped(value).replace(/^tel:/i, '')),
    emails: all('EMAIL').map(({ value }) => unescaped(value).replace(/^mailto:/i, '')),
    tags: all('CATEGORIES')
      .flatMap(({ value }) => partsIn(value, ','))
      .filter((tag) => tag !== 'myContacts'),
    notes: all('NOTE')
      .map(({ value }) => unescaped(value).replaceAll('\r\n', '\n'))
      .join('\n\n'),
    events: eventsOf(card, (reason) => incoming.problems.push({ where, reason })),
  });
}

/** vCard 2.1, 3.0 and 4.0. One odd card never costs the others. */
export function readVcards(text: string): Incoming {
  const count = text.match(/^BEGIN:\s*VCARD/gim)?.length ?? 0;
  if (count === 0) throw new Refusal(t('files.notVcard'));
  if (count > MAX_PEOPLE) throw new Refusal(t('files.tooMany', { count: MAX_PEOPLE }));
  const incoming: Incoming = { people: [], problems: [] };
  let number = 0;
  for (const card of cardsIn(text)) addCard(incoming, t('files.card', { number: ++number }), card);
  return incoming;
}
