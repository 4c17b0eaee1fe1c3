import initSqlJs, { type Database } from 'sql.js';
import type { Databases } from '@/core/database/connection';

const engine = initSqlJs();

export type FakeDatabases = Databases;

/** A real SQLite, with memory for its disk. Opening it again is a restart: only what was committed is there. */
export function createFakeDatabases(): FakeDatabases {
  let disk: Database | undefined;
  return {
    async open() {
      const database = new (await engine).Database(disk?.export());
      disk = database;
      return {
        async query(sql, parameters) {
          const statement = database.prepare(sql, parameters);
          try {
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject());
            return rows;
          } finally {
            statement.free();
          }
        },
        exec: async (script) => void database.run(script),
        close: async () => {},
      };
    },
  };
}
