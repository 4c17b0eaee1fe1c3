export const ReminderCards = (): null => null;
