import type { Database, Statement } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

export type SqlJsConnection = SqlConnection & {
  /** Called with the source of each statement before it runs. It may throw to inject a failure. */
  onExecute?: (source: string) => void;
  /** Returns the bytes of the database file. Call it outside a transaction. */
  exportBytes: () => Uint8Array;
};

/** Creates a connection to an in-memory SQLite `database`. */
export function createSqlJsConnection(database: Database): SqlJsConnection {
  const statements = new Map<string, Statement>();

  function readRows<Row>(
    source: string,
    params: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    connection.onExecute?.(source);
    const statement = statements.get(source) ?? database.prepare(source);
    statements.set(source, statement);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      return rows;
    } finally {
      statement.reset();
    }
  }

  const connection: SqlJsConnection = {
    prepareStatement: (source) => ({
      execute: (params) => ({
        rows: readRows(source, params, (statement) => statement.getAsObject()),
        changedRowCount: database.getRowsModified(),
      }),
      executeForValues: (params) => readRows(source, params, (statement) => statement.get()),
      finalize() {
        statements.get(source)?.free();
        statements.delete(source);
      },
    }),
    exportBytes() {
      // sql.js reopens the database to export it, which frees its statements and resets its pragmas.
      const bytes = database.export();
      statements.clear();
      database.run('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
  return connection;
}
