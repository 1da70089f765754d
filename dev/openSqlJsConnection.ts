import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '@test/fakes/createSqlJsConnection';

/** Opens the database file `databaseBytes` in memory, or an empty database. */
export async function openSqlJsConnection(databaseBytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database(databaseBytes));
}
