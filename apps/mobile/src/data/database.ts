import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SqlConnection, SqlStatement, SqlValue } from '@/services/SqlConnection';

export type Database = ExpoSQLiteDatabase;

const MAX_CACHED_STATEMENTS = 128;

/**
 * Returns a function that runs a callback with the prepared statement for an SQL source.
 * Drizzle prepares a statement per query and never finalizes it, so this LRU cache owns them.
 */
function createStatementRunner(connection: SqlConnection) {
  const statements = new Map<string, SqlStatement>();

  function evictLeastRecentlyUsed() {
    for (const [source, statement] of statements) {
      if (statements.size <= MAX_CACHED_STATEMENTS) return;
      statements.delete(source);
      statement.finalize();
    }
  }

  return function runStatement<Result>(source: string, run: (statement: SqlStatement) => Result) {
    const statement = statements.get(source) ?? connection.prepareStatement(source);
    // A statement that throws leaves the cache, because finalizing it would repeat its error.
    statements.delete(source);
    const result = run(statement);
    statements.set(source, statement);
    evictLeastRecentlyUsed();
    return result;
  };
}

/** Creates Drizzle's synchronous Expo driver over `connection`. */
export function createDatabase(connection: SqlConnection): Database {
  const runStatement = createStatementRunner(connection);
  const client = {
    prepareSync: (source: string) => ({
      executeSync(params: SqlValue[]) {
        const { rows, changedRowCount } = runStatement(source, (statement) =>
          statement.execute(params),
        );
        return { changes: changedRowCount, getAllSync: () => rows, getFirstSync: () => rows[0] };
      },
      executeForRawResultSync(params: SqlValue[]) {
        const rows = runStatement(source, (statement) => statement.executeForValues(params));
        return { getAllSync: () => rows };
      },
    }),
  };
  // The driver's parameter is expo-sqlite's whole database class, of which it calls `prepareSync`.
  return drizzle(client as unknown as Parameters<typeof drizzle>[0]);
}

/** Returns `row`, or throws when the lookup of `tableName` by `id` found none. */
export function requireRow<Row>(row: Row | undefined, tableName: string, id: string): Row {
  if (row === undefined) throw new Error(`Table ${tableName} has no row with id ${id}`);
  return row;
}
