import { z } from 'zod';
import {
  BACKUP_ROW_SCHEMAS,
  BACKUP_SCHEMA_VERSION,
  BACKUP_TABLE_NAMES,
  type BackupRows,
  type BackupTableName,
} from './backupFile';
import { createKeyValidator } from './createKeyValidator';

/** The rows of each table, in pages. */
export type BackupPages = { [Name in BackupTableName]: Iterable<BackupRows[Name][]> };

type BackupChunk = { text: string; rowCount: number };

/** ASCII text has one byte per character, both in a file and in a JavaScript engine's memory. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Yields the ASCII JSON text of a backup in chunks of one page. It applies the reader's rules to
 * each row, and throws at the first row that the reader would reject.
 */
export function* encodeBackup(pages: BackupPages, exportedAt: Date): Generator<BackupChunk> {
  const validateKeys = createKeyValidator();
  const header = `{"schemaVersion":${BACKUP_SCHEMA_VERSION},"exportedAt":"${exportedAt.toISOString()}"`;

  yield { text: header, rowCount: 0 };
  for (const tableName of BACKUP_TABLE_NAMES) {
    yield { text: `,\n"${tableName}":[\n`, rowCount: 0 };
    let separator = '';
    for (const rows of pages[tableName]) {
      const lines = rows.map((row) => {
        validateKeys(tableName, row);
        return JSON.stringify(z.encode(BACKUP_ROW_SCHEMAS[tableName], row));
      });
      yield { text: separator + escapeNonAscii(lines.join(',\n')), rowCount: rows.length };
      separator = ',\n';
    }
    yield { text: ']', rowCount: 0 };
  }
  yield { text: '}\n', rowCount: 0 };
}
