export const SortCard = (): null => null;
