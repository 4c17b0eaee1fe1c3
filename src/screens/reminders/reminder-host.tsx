export const ReminderHost = (): null => null;
