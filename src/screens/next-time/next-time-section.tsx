export const NextTimeSection = (_props: { contactId: string }): null => null;
