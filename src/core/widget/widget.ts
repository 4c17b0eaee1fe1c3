export type Widget = Record<string, never>;
