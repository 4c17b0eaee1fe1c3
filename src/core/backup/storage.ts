/** A folder of text files inside the app's own storage. A write is all or nothing. */
export type BackupStorage = {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
};
