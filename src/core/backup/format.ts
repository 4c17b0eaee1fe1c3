import * as z from 'zod/mini';
import { circleShape } from '../circles/schema';
import { contactShape } from '../contacts/schema';
import { eventRules, eventShape } from '../events/schema';
import { calendarDay, textUpTo, wholeNumber } from '../fields';
import { CHANNELS, LOG_LIMITS, LOG_SOURCES } from '../logs/log';
import { Refusal } from '../refusal';
import { DAILY_LIMITS, DEFAULT_SETTINGS, MAX_FUZZY_PERCENT } from '../settings/settings';
import { t } from '../text/translate';

export const BACKUP_VERSION = 1;

const id = z.string().check(z.minLength(1));
const instant = z.pipe(z.iso.datetime({ offset: true }), z.transform(Date.parse));
const or = z._default;
const stamps = { id, createdAt: instant, updatedAt: instant };

const circle = z.object({
  ...circleShape,
  ...stamps,
  sortOrder: z.int(),
  isPredefined: z.boolean(),
  notifyHour: or(circleShape.notifyHour, null),
  weekdaysOnly: or(circleShape.weekdaysOnly, false),
});

const contact = z.object({
  ...contactShape,
  ...stamps,
  deviceContactId: z.nullable(z.string()),
  lastContactAt: z.nullable(instant),
  nextDueAt: calendarDay,
  snoozedUntil: z.nullable(calendarDay),
  mode: or(contactShape.mode, 'keepInTouch'),
  company: or(contactShape.company, ''),
  role: or(contactShape.role, ''),
  howWeMet: or(contactShape.howWeMet, ''),
  tags: or(contactShape.tags, []),
  uid: or(z.nullable(z.string()), null),
  internationalPhones: z.optional(z.array(z.nullable(z.string()))),
  duePinned: or(z.boolean(), false),
  postponeCount: or(z.int(), 0),
});

const log = z.object({
  id,
  contactId: id,
  occurredAt: instant,
  channel: z.enum(CHANNELS),
  source: z.enum(LOG_SOURCES),
  agenda: z.nullable(textUpTo(LOG_LIMITS.agenda)),
  notes: z.string(),
  groupId: or(z.nullable(id), null),
  createdAt: instant,
});

const settings = z.object({
  notifyHour: or(wholeNumber(0, 23), DEFAULT_SETTINGS.notifyHour),
  fuzzyPercent: or(wholeNumber(0, MAX_FUZZY_PERCENT), DEFAULT_SETTINGS.fuzzyPercent),
  dailyLimit: or(z.literal(DAILY_LIMITS), DEFAULT_SETTINGS.dailyLimit),
  pausedUntil: or(z.nullable(calendarDay), null),
  showTopicInNotifications: or(z.boolean(), false),
  hideNames: or(z.boolean(), false),
  backupKeep: or(wholeNumber(1, 999), DEFAULT_SETTINGS.backupKeep),
});

const backupFile = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: instant,
  settings: z.optional(settings),
  circles: z.array(circle).check(z.minLength(1)),
  contacts: z.array(contact),
  events: z.array(z.object({ ...eventShape, id, contactId: id }).check(...eventRules)),
  logs: z.array(log),
});

export type Backup = z.output<typeof backupFile>;

const damagedAt = (...path: PropertyKey[]): Refusal => new Refusal(t('backup.badField', { path: path.join('.') }));

function checkReferences(backup: Backup): void {
  function idsOf(table: 'circles' | 'contacts' | 'events' | 'logs'): Set<string> {
    const ids = new Set<string>();
    const repeated = backup[table].findIndex((row) => ids.size === ids.add(row.id).size);
    if (repeated >= 0) throw damagedAt(table, repeated, 'id');
    return ids;
  }
  const [circles, contacts] = [idsOf('circles'), idsOf('contacts')];
  const homeless = backup.contacts.findIndex(({ circleId }) => !circles.has(circleId));
  if (homeless >= 0) throw damagedAt('contacts', homeless, 'circleId');
  for (const table of ['events', 'logs'] as const) {
    idsOf(table);
    const orphan = backup[table].findIndex(({ contactId }) => !contacts.has(contactId));
    if (orphan >= 0) throw damagedAt(table, orphan, 'contactId');
  }
}

function parseJson(text: string): { version?: unknown; contacts?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(t('backup.notJson'));
  }
}

/** Checks the version, every field and every reference, and refuses with the cause. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (typeof json?.version !== 'number' || !json.contacts) throw new Refusal(t('backup.notBackup'));
  if (json.version > BACKUP_VERSION) throw new Refusal(t('backup.newer'));
  const result = backupFile.safeParse(json);
  if (!result.success) throw damagedAt(...(result.error.issues[0]?.path ?? []));
  checkReferences(result.data);
  return result.data;
}
