import { fold } from '../text/characters';
import type { Instant } from '../time';

export const LOG_LIMITS = { agenda: 200, notes: 5000 };

export const CHANNELS = ['call', 'sms', 'email', 'messaging', 'meeting', 'other'] as const;
export type Channel = (typeof CHANNELS)[number];

export const LOG_SOURCES = ['manual', 'notification', 'detection'] as const;
export type LogSource = (typeof LOG_SOURCES)[number];

export type Log = {
  id: string;
  contactId: string;
  occurredAt: Instant;
  channel: Channel;
  source: LogSource;
  agenda: string | null;
  notes: string;
  /** Shared by the rows of one log for several people. */
  groupId: string | null;
  createdAt: Instant;
};

export type LogRow = Log & { searchText: string };

/** Every write of a log's text goes through this, to keep the searchable copy true. */
export const logRow = (log: Log): LogRow => ({
  ...log,
  searchText: fold(log.agenda ? `${log.agenda}\n${log.notes}` : log.notes),
});
