export const tidy = {} as const;
