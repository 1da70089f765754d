import { openDatabaseSync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

const DATABASE_FILE_NAME = 'trisplit.db';

type SqlRow = Record<string, SqlValue>;

export function openSqlConnection(): SqlConnection {
  const database = openDatabaseSync(DATABASE_FILE_NAME);
  return {
    prepareStatement(source) {
      const statement = database.prepareSync(source);
      return {
        execute(params) {
          const result = statement.executeSync<SqlRow>(params);
          return { rows: result.getAllSync(), changedRowCount: result.changes };
        },
        executeForValues: (params) =>
          statement.executeForRawResultSync<SqlRow>(params).getAllSync(),
        finalize: () => statement.finalizeSync(),
      };
    },
  };
}
