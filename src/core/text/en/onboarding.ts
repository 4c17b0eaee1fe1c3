export const onboarding = {
  title: 'Stay close',
  intro: 'Put the people you care about in circles. Each circle has its own pace, which you can change.',
  privacy: 'No account, and no network calls.',
  next: 'Continue',
  remindersTitle: 'A gentle nudge',
  remindersMessage: 'You get a reminder when it’s time, three a day at most, and can call or write straight from it.',
  allow: 'Allow reminders',
  peopleTitle: 'Who comes to mind?',
  peopleMessage: 'A handful of people is a good start. You can add more at any time.',
  import: 'Import contacts',
  skip: 'Start empty',
} as const;
