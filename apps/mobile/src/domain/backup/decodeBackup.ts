import { z } from 'zod';
import { sumBy } from '../collections';
import { BackupError, InvalidFieldError } from './BackupError';
import {
  BACKUP_ROW_SCHEMAS,
  BACKUP_SCHEMA_VERSION,
  BACKUP_TABLE_NAMES,
  ROWS_PER_PAGE,
  type BackupFile,
} from './backupFile';
import { createKeyValidator } from './createKeyValidator';
import { timestampSchema } from './fieldSchemas';

const versionSchema = z.object({ schemaVersion: z.int() });
const rowsSchema = z.array(z.unknown());

/** The file without its row schemas, which are applied row by row so that progress can be shown. */
const envelopeSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: timestampSchema,
  settings: rowsSchema.length(1),
  photos: rowsSchema,
  sourceFiles: rowsSchema,
  exercises: rowsSchema,
  slots: rowsSchema,
  sessions: rowsSchema,
  sessionExercises: rowsSchema,
  sets: rowsSchema,
});

type Envelope = z.output<typeof envelopeSchema>;

function parseValue<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  path: PropertyKey[],
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  throw new InvalidFieldError(z.core.toDotPath([...path, ...issuePath]), result.error.message);
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` also removes a byte order mark, which `JSON.parse` rejects.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new BackupError('unreadable', String(error));
  }
}

/** Parses `text` and validates everything but its rows. Throws `BackupError`. */
export function parseBackupEnvelope(text: string): Envelope {
  const json = parseJson(text);
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
  if (schemaVersion === undefined)
    throw new BackupError('unreadable', 'The JSON value has no integer schemaVersion');
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Backup has schemaVersion ${schemaVersion}, expected at most ${BACKUP_SCHEMA_VERSION}`,
    );
  }
  return parseValue(envelopeSchema, json, []);
}

/**
 * Validates the rows of `envelope`, and rejects with `InvalidFieldError` at the first invalid one.
 * Each row is replaced in place by its decoded value, so a large backup is in memory only once.
 */
export async function decodeBackupRows(
  envelope: Envelope,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<BackupFile> {
  const validateKeys = createKeyValidator();
  const totalRowCount = sumBy(BACKUP_TABLE_NAMES, (tableName) => envelope[tableName].length);
  let decodedRowCount = 0;

  for (const tableName of BACKUP_TABLE_NAMES) {
    const rows = envelope[tableName];
    for (let index = 0; index < rows.length; index++) {
      const row = parseValue(BACKUP_ROW_SCHEMAS[tableName], rows[index], [tableName, index]);
      validateKeys(tableName, row);
      rows[index] = row;
      decodedRowCount++;
      if (decodedRowCount % ROWS_PER_PAGE === 0)
        await reportProgress(decodedRowCount / totalRowCount);
    }
  }
  return envelope as BackupFile;
}
