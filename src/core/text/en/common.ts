export const common = {
  appName: 'Contact Reminder',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  list: '{{first}} and {{last}}',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  required: 'This can’t be empty.',
  tooLong: 'Keep this to {{limit}} characters or fewer.',
  numberBetween: 'Enter a whole number from {{min}} to {{max}}.',
  undoTooLate: 'Something else has changed since, so this can’t be undone.',
} as const;
