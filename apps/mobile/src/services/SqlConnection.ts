export type SqlValue = string | number | null | Uint8Array;

export type SqlResult = { rows: Record<string, SqlValue>[]; changedRowCount: number };

/** A prepared statement. Each execution runs it to completion, so it can be executed again. */
export type SqlStatement = {
  /** Returns each row as an object keyed by column name. */
  execute: (params: SqlValue[]) => SqlResult;
  /** Returns each row as an array in column order. */
  executeForValues: (params: SqlValue[]) => SqlValue[][];
  finalize: () => void;
};

/** A synchronous SQLite connection. */
export type SqlConnection = { prepareStatement: (source: string) => SqlStatement };
