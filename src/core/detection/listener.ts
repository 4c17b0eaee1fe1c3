export type Listener = Record<string, never>;
