import { Refusal } from '../refusal';
import { t } from '../text/translate';
import type { Connection, Databases } from './connection';
import { initial } from './migrations/001-initial';

/** A released migration never changes. The database's `user_version` is the number that it has been through. */
const MIGRATIONS = [initial];

export async function openDatabase(databases: Databases): Promise<Connection> {
  const connection = await databases.open();
  const [row] = await connection.query('pragma user_version', []);
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) throw new Refusal(t('common.newerData'));
  if (version < MIGRATIONS.length) {
    await connection.exec(
      `begin; ${MIGRATIONS.slice(version).join(';')}; pragma user_version = ${MIGRATIONS.length}; commit`,
    );
  }
  await connection.exec('pragma foreign_keys = on; pragma temp_store = memory');
  return connection;
}
