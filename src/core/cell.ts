/**
 * A small value that belongs to this installation and not to the user's data: a draft, the time of the last backup.
 * It is saved in the database, read from memory, and left out of backups and Undo.
 */
export type Cell<T> = { key: string; initial: T };

export const defineCell = <T>(key: string, initial: T): Cell<T> => ({ key, initial });

/** Rises with every change to the user's data or settings. */
export const dataRevision = defineCell('dataRevision', 0);

export const onboarded = defineCell('onboarded', false);
