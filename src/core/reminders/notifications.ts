export type Notifications = Record<string, never>;
