import { count, getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_ROW_SCHEMAS, ROWS_PER_PAGE, type BackupRows } from '@/domain/backup/backupFile';
import type { Database } from '../database';
import * as schema from '../schema';

/** The database tables whose rows a restore replaces, by their backup name, in dependency order. */
export const REPLACED_TABLES = {
  sourceFiles: schema.sourceFiles,
  exercises: schema.exercises,
  slots: schema.programSlots,
  sessions: schema.sessions,
  sessionExercises: schema.sessionExercises,
  sets: schema.setEntries,
};

/** Returns the row count of each table in `REPLACED_TABLES`. */
export function countBackupRows(database: Database): Record<string, number> {
  return Object.fromEntries(
    Object.entries(REPLACED_TABLES).map(([tableName, table]) => [
      tableName,
      database.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0,
    ]),
  );
}

/** Yields the backed-up columns of a table in insertion order, one non-empty page at a time. */
export function* readBackupPages<Name extends keyof typeof REPLACED_TABLES>(
  database: Database,
  tableName: Name,
): Generator<BackupRows[Name][]> {
  const table: SQLiteTable = REPLACED_TABLES[tableName];
  const columns = Object.entries(getTableColumns(table)).filter(
    ([fieldName]) => fieldName in BACKUP_ROW_SCHEMAS[tableName].shape,
  );
  const rowId = sql<number>`rowid`;
  const query = database
    .select({ ...Object.fromEntries(columns), rowId })
    .from(table)
    .where(gt(rowId, sql.placeholder('lastRowId')))
    .orderBy(rowId)
    .limit(ROWS_PER_PAGE)
    .prepare();

  let rows = query.all({ lastRowId: 0 });
  while (rows.length > 0) {
    // The columns are selected at run time, so Drizzle cannot infer the row type.
    yield rows as unknown as BackupRows[Name][];
    rows = query.all({ lastRowId: rows.at(-1)?.rowId });
  }
}
