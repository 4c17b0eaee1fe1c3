export const events = {
  type: { birthday: 'Birthday', anniversary: 'Anniversary', custom: 'Event' },
  noSuchDay: 'This month has no such day.',
  needsYear: 'A date that happens once needs its year.',
  today: '{{event}} today',
  tomorrow: '{{event}} tomorrow',
  onWeekday: '{{event}} on {{weekday}}',
  onDate: '{{event}} on {{date}}',
  turns: 'turns {{count}}',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
} as const;
