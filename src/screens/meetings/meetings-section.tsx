export const MeetingsSection = (_props: { contactId?: string }): null => null;
