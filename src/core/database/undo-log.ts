import type { Connection } from './connection';
import { DATA_TABLES } from './tables';

/**
 * Temporary triggers note, for every change to the user's data, the statement that reverses it. So any write can be
 * undone exactly, cascades included, with no code of its own. The method is SQLite's: sqlite.org/undoredo.html.
 */
export type UndoLog = {
  /** Call before a transaction. The triggers are made on first use, to keep them out of launch. */
  prepare(): Promise<void>;
  /** Call at a transaction's end. If it changed data, its steps replace those of the write before. */
  seal(): Promise<boolean>;
  /** Runs `work` without noting anything, for a write too large to keep a second copy of. */
  unrecorded<T>(work: () => Promise<T>): Promise<T>;
  /** Reverses the last write that changed data. */
  reverse(): Promise<void>;
};

function triggersFor(table: string, columns: string[]): string {
  const old = (column: string): string => `' || quote(old.${column}) || '`;
  const reversals = {
    insert: `'delete from ${table} where rowid = ' || new.rowid`,
    update: `'update ${table} set ${columns.map((column) => `${column} = ${old(column)}`).join()} where rowid = ' || old.rowid`,
    delete: `'insert into ${table} (rowid, ${columns.join()}) values (${['rowid', ...columns].map(old).join()})'`,
  };
  return Object.entries(reversals)
    .map(
      ([change, reversal]) => `create temp trigger if not exists undo_${table}_${change} after ${change} on ${table}
        when not exists (select 1 from undo_paused) begin insert into undo_open (step) values (${reversal}); end;`,
    )
    .join('');
}

async function install(connection: Connection): Promise<void> {
  const tables = await connection.query(
    `select tables.value as name, group_concat(columns.name) as columns
     from json_each(?) as tables, pragma_table_info(tables.value) as columns group by 1`,
    [JSON.stringify(DATA_TABLES)],
  );
  await connection.exec(`
    create temp table if not exists undo_open (step text);
    create temp table if not exists undo_sealed (step text);
    create temp table if not exists undo_paused (paused);
    ${tables.map(({ name, columns }) => triggersFor(String(name), String(columns).split(','))).join('')}`);
}

export function createUndoLog(connection: Connection): UndoLog {
  let installed = false;
  return {
    async prepare() {
      if (!installed) await install(connection);
      installed = true;
    },
    async seal() {
      const steps = await connection.query('select 1 from undo_open limit 1', []);
      if (steps.length === 0) return false;
      await connection.exec(
        'delete from undo_sealed; insert into undo_sealed select * from undo_open; delete from undo_open',
      );
      return true;
    },
    async unrecorded(work) {
      await connection.exec('insert into undo_paused values (1)');
      const result = await work();
      await connection.exec('delete from undo_paused; delete from undo_sealed');
      return result;
    },
    async reverse() {
      await connection.exec('pragma defer_foreign_keys = on');
      // In pages, newest first: one script of a whole bulk delete would not fit in a phone's memory.
      for (let before = Number.MAX_SAFE_INTEGER; ; ) {
        const page = await connection.query(
          'select rowid, step from undo_sealed where rowid < ? order by rowid desc limit 500',
          [before],
        );
        const last = page.at(-1);
        if (!last) return;
        await connection.exec(page.map(({ step }) => step).join(';'));
        before = Number(last.rowid);
      }
    },
  };
}
