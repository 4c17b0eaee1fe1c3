import type { Channel } from '../logs/log';
import { type Contact, digitsOf, type MessagingApp, type MessagingHandle } from './contact';

export type Reachable = Pick<
  Contact,
  'phones' | 'internationalPhones' | 'emails' | 'messagingHandles' | 'preferredChannel'
>;

export const REACHABLE_COLUMNS = [
  'phones',
  'internationalPhones',
  'emails',
  'messagingHandles',
  'preferredChannel',
] as const;

export type ReachAction = 'call' | 'message' | 'email';

/** A link to another app, and the channel that a log of it would have. */
export type ReachLink = { url: string; channel: Channel };

const EXTENSION = /\s*(?:;ext=|ext\.?|x)\s*(?=\d+\s*$)/i;

/** Splits a number into what reaches the line, and the pauses and extension dialled after it. */
function dialParts(person: Reachable, index: number): { line: string; rest: string } | null {
  const written = person.phones[index]?.replace(EXTENSION, ',').replace(/[^\d+*#,;]/g, '');
  if (!written) return null;
  const [line = ''] = written.split(/[,;]/);
  return { line: person.internationalPhones[index] ?? line, rest: written.slice(line.length) };
}

export function callLinks(person: Reachable, index = 0): ReachLink[] {
  const parts = dialParts(person, index);
  return parts ? [{ url: `tel:${(parts.line + parts.rest).replaceAll('#', '%23')}`, channel: 'call' }] : [];
}

function smsLinks(person: Reachable, index = 0): ReachLink[] {
  const parts = dialParts(person, index);
  return parts ? [{ url: `sms:${parts.line.replace(/[*#]/g, '')}`, channel: 'sms' }] : [];
}

export function emailLinks(person: Reachable, index = 0): ReachLink[] {
  const address = person.emails[index];
  return address ? [{ url: `mailto:${encodeURIComponent(address).replaceAll('%40', '@')}`, channel: 'email' }] : [];
}

type AppLinks = { byNumber?(digits: string): string; byName?(name: string): string };

// Each app's own scheme, never its website: a scheme fails when the app is missing, and tells no server who it was for.
const APP_LINKS: Record<MessagingApp, AppLinks> = {
  whatsapp: { byNumber: (digits) => `whatsapp://send?phone=${digits}` },
  signal: { byNumber: (digits) => `sgnl://signal.me/#p/+${digits}` },
  telegram: { byNumber: (digits) => `tg://resolve?phone=${digits}`, byName: (name) => `tg://resolve?domain=${name}` },
  viber: { byNumber: (digits) => `viber://chat?number=%2B${digits}` },
  threema: { byName: (name) => `threema://compose?id=${name}` },
  messenger: { byName: (name) => `fb-messenger://user-thread/${name}` },
};

export const needsHandle = (app: MessagingApp): boolean => !APP_LINKS[app].byNumber;

/** Chat apps need the country code. A handle typed without it is looked for among the person's numbers. */
function chatDigits(person: Reachable, handle: string): string | null {
  if (/^\s*(\+|00)/.test(handle)) return digitsOf(handle.replace('(0)', '')).replace(/^00/, '');
  const national = digitsOf(handle).replace(/^0/, '');
  const known = person.internationalPhones.find((phone) => phone?.endsWith(national));
  return known ? digitsOf(known) : null;
}

/** The app, then SMS in case it is not installed. */
export function chatLinks(person: Reachable, { app, handle }: MessagingHandle): ReachLink[] {
  const { byNumber, byName } = APP_LINKS[app];
  const digits = /\p{L}/u.test(handle) ? null : chatDigits(person, handle);
  const name = encodeURIComponent(handle.replace(/^@/, ''));
  const url = byNumber && digits ? byNumber(digits) : name && byName?.(name);
  return [...(url ? [{ url, channel: 'messaging' as const }] : []), ...smsLinks(person)];
}

/** What to try, in order, for one of the quick actions. Empty when the person has no number or address for it. */
export function reachLinks(person: Reachable, action: ReachAction): ReachLink[] {
  if (action === 'call') return callLinks(person);
  if (action === 'email') return emailLinks(person);
  const [preferred] = person.messagingHandles;
  const wantsSms = person.preferredChannel === 'sms' && person.phones.length > 0;
  return preferred && !wantsSms ? chatLinks(person, preferred) : smsLinks(person);
}

/** E-mail takes Call's place for someone who prefers it or has only an address. */
export function firstAction({ emails, phones, preferredChannel }: Reachable): 'call' | 'email' {
  return emails.length > 0 && (preferredChannel === 'email' || phones.length === 0) ? 'email' : 'call';
}
