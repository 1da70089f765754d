import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from './database';
import migrations from './migrations/migrations';

/** The `user_version` of a database that has every bundled migration. */
export const DATABASE_VERSION = migrations.journal.entries.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database has user_version ${storedVersion}, expected at most ${DATABASE_VERSION}`);
  }
}

/** Applies pending migrations and the connection pragmas. Writes nothing to a newer database. */
export async function migrateDatabase(database: Database): Promise<void> {
  const storedVersion = database.get<{ user_version: number }>(
    sql`PRAGMA user_version`,
  ).user_version;
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);

  database.run(sql`PRAGMA journal_mode = WAL`);
  // A negative size is in KiB. The default of 2 MB makes a restore or an import reread index pages.
  database.run(sql`PRAGMA cache_size = -16384`);
  if (storedVersion < DATABASE_VERSION) {
    // With foreign keys on, a migration that rebuilds a table cascade-deletes its child rows.
    database.run(sql`PRAGMA foreign_keys = OFF`);
    await migrate(database, migrations);
    database.run(sql.raw(`PRAGMA user_version = ${DATABASE_VERSION}`));
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
