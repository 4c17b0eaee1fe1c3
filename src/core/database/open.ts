import { Refusal } from '../refusal';
import { t } from '../text/translate';
import type { Connection, Databases } from './connection';
import { initial } from './migrations/001-initial';

/** A released migration never changes. The database's `user_version` is the number that it has been through. */
export const MIGRATIONS = [initial];

export async function openDatabase(databases: Databases, migrations = MIGRATIONS): Promise<Connection> {
  const connection = await databases.open();
  const [row] = await connection.query('pragma user_version', []);
  const version = Number(row?.user_version);
  if (version > migrations.length) throw new Refusal(t('common.newerData'));
  if (version < migrations.length) {
    await connection.exec(
      `begin; ${migrations.slice(version).join(';')}; pragma user_version = ${migrations.length}; commit`,
    );
  }
  await connection.exec('pragma foreign_keys = on; pragma temp_store = memory');
  return connection;
}
