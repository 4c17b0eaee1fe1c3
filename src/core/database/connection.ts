export type SqlValue = string | number | null;

/** One connection to SQLite. */
export type Connection = {
  query(sql: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
  /** Runs several statements, and returns no rows. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
};

export type Databases = {
  open(): Promise<Connection>;
};
