import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

/**
 * Returns a function that inserts one complete row into `table` through a single prepared
 * statement. Use it for bulk writes: it builds the SQL once and binds no more than one row.
 */
export function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferSelect']) => void {
  const columns = Object.entries(getTableColumns(table));
  // Each placeholder is wrapped in `sql` because Drizzle's timestamp encoder throws on null.
  const placeholders = Object.fromEntries(
    columns.map(([key]) => [key, sql`${sql.placeholder(key)}`]),
  );
  const statement = database.insert<SQLiteTable>(table).values(placeholders).prepare();

  return (row: Record<string, unknown>) => {
    const params: Record<string, unknown> = {};
    for (const [key, column] of columns) {
      params[key] = row[key] === null ? null : column.mapToDriverValue(row[key]);
    }
    statement.run(params);
  };
}
