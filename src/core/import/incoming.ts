import type { MessagingHandle, Mode } from '../contacts/contact';
import type { Day } from '../day';
import type { Interval } from '../due/interval';
import type { EventFields } from '../events/event';
import type { LinkKind } from '../links/link';
import type { Channel } from '../logs/log';
import type { Instant } from '../time';

/** `when` is a day where the source gives no time. Logs with the same `groupKey` are one log for several people. */
export type IncomingLog = {
  when: Day | Instant;
  channel: Channel;
  agenda: string | null;
  notes: string;
  groupKey: string | null;
};

export type IncomingNote = { text: string; followUpOn: Day | null; isGiftIdea: boolean; done: boolean };

/** Someone as a file or the address book describes them, already named and within the app's limits. */
export type IncomingPerson = {
  /** "row 7" or "card 3", for the report. */
  where: string;
  uid: string | null;
  deviceContactId: string | null;
  name: string;
  phones: string[];
  emails: string[];
  messagingHandles: MessagingHandle[];
  company: string;
  role: string;
  howWeMet: string;
  tags: string[];
  aliases: string[];
  notes: string;
  events: EventFields[];
  /** Null where the source does not say, and the user's choice for the import applies. */
  circleName: string | null;
  mode: Mode | null;
  interval: Interval | null;
  lastContactOn: Day | null;
  logs: IncomingLog[];
  nextTimeNotes: IncomingNote[];
  /** The person with `otherUid` is this one's `kind`. */
  links: { otherUid: string; kind: LinkKind }[];
};

/** Something that was skipped or cut. Both parts are translated. */
export type Problem = { where: string; reason: string };

export type Incoming = { people: IncomingPerson[]; problems: Problem[] };
