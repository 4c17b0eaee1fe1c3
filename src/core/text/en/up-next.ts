export const upNext = {} as const;
