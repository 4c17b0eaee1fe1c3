import type { Celebration } from '@/core/due/celebrations';
import type { DueGroup, DuePerson, UpNext } from '@/core/due/up-next';
import { t } from '@/core/text/translate';

export type Section = DueGroup | 'celebrations';

type Place = { first: boolean; last: boolean };

export type Item = { key: string } & (
  | { kind: 'backup' }
  | { kind: 'heading'; title: string }
  | { kind: 'more'; section: Section; label: string }
  | ({ kind: 'due' | 'upcoming'; person: DuePerson } & Place)
  | ({ kind: 'celebration'; celebration: Celebration } & Place)
);

const placeOf = (index: number, rows: unknown[]): Place => ({ first: index === 0, last: index === rows.length - 1 });

function section(name: Section, title: string, rows: Item[], moreLabel: string | false): Item[] {
  if (rows.length === 0) return [];
  const more: Item[] = moreLabel ? [{ key: `more ${name}`, kind: 'more', section: name, label: moreLabel }] : [];
  return [{ key: `heading ${name}`, kind: 'heading', title }, ...rows, ...more];
}

/** Up next as one flat list. Upcoming comes last, and grows as it is scrolled. */
export function itemsOf(
  { groups, overdueCount, hasContacts }: UpNext,
  celebrations: Celebration[],
  celebrationLimit: number,
): Item[] {
  const people = (group: DueGroup): Item[] =>
    groups[group].people.map((person, index, rows) => ({
      key: person.id,
      kind: group === 'upcoming' ? 'upcoming' : 'due',
      person,
      ...placeOf(index, rows),
    }));
  const dates = celebrations.slice(0, celebrationLimit).map(
    (celebration, index, rows): Item => ({
      key: `event ${celebration.id}`,
      kind: 'celebration',
      celebration,
      ...placeOf(index, rows),
    }),
  );
  const hiddenOverdue = overdueCount - groups.overdue.people.length;
  return [
    ...section(
      'overdue',
      t('upNext.overdue'),
      people('overdue'),
      hiddenOverdue > 0 && t('upNext.moreOverdue', { count: hiddenOverdue }),
    ),
    ...section('today', t('common.today'), people('today'), groups.today.hasMore && t('common.showMore')),
    // After those who are due, so that housekeeping never comes before people.
    ...(hasContacts ? [{ key: 'backup', kind: 'backup' } as const] : []),
    ...section(
      'celebrations',
      t('upNext.celebrations'),
      dates,
      celebrations.length > dates.length && t('common.showMore'),
    ),
    ...section('upcoming', t('upNext.upcoming'), people('upcoming'), false),
  ];
}
