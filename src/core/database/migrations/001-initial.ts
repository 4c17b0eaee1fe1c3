// Instants are milliseconds, days are `YYYY-MM-DD`, lists are JSON. `search…` columns hold folded copies of text.
export const initial = `
create table circles (
  id text primary key not null,
  name text not null,
  color text not null,
  intervalValue integer not null check (intervalValue between 1 and 999),
  intervalUnit text not null,
  sortOrder integer not null,
  isPredefined integer not null,
  notifyHour integer,
  weekdaysOnly integer not null,
  createdAt integer not null,
  updatedAt integer not null
);

create table contacts (
  id text primary key not null,
  name text not null check (name <> ''),
  circleId text not null references circles,
  mode text not null,
  nextDueAt text not null,
  duePinned integer not null,
  snoozedUntil text,
  postponeCount integer not null,
  lastContactAt integer,
  intervalOverrideValue integer check (intervalOverrideValue between 1 and 999),
  intervalOverrideUnit text,
  fuzzy integer not null,
  preferredChannel text not null,
  phones text not null,
  internationalPhones text not null,
  emails text not null,
  messagingHandles text not null,
  company text not null,
  role text not null,
  tags text not null,
  deviceContactId text,
  uid text,
  createdAt integer not null,
  updatedAt integer not null,
  searchName text not null,
  searchText text not null,
  howWeMet text not null,
  notes text not null
);
create index contacts_by_due on contacts (mode, nextDueAt, snoozedUntil, circleId);
create index contacts_by_name on contacts (searchName, circleId, mode);
create index contacts_by_circle on contacts (circleId, mode, intervalOverrideUnit, intervalOverrideValue);
create index contacts_snoozed on contacts (snoozedUntil) where snoozedUntil is not null;

create table events (
  id text primary key not null,
  contactId text not null references contacts on delete cascade,
  type text not null,
  label text,
  month integer not null check (month between 1 and 12),
  day integer not null check (day between 1 and 31),
  year integer,
  repeatsYearly integer not null,
  remindDaysBefore integer not null check (remindDaysBefore between 0 and 30)
);
create index events_by_contact on events (contactId);
create index events_by_date on events (month, day);

create table logs (
  id text primary key not null,
  contactId text not null references contacts on delete cascade,
  occurredAt integer not null,
  channel text not null,
  source text not null,
  groupId text,
  createdAt integer not null,
  searchText text not null,
  agenda text,
  notes text not null
);
create index logs_by_contact on logs (contactId, occurredAt);
create index logs_by_group on logs (groupId) where groupId is not null;

create table settings (key text primary key not null, value text not null);
create table cells (key text primary key not null, value text not null);
`;
