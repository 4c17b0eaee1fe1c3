export const LinksSection = (_props: { contactId: string }): null => null;
