export const SuggestionsCard = (): null => null;
