import { InvalidFieldError } from './BackupError';
import type { BackupRows, BackupTableName } from './backupFile';

/** The key constraints of one row. They repeat those of the database. */
type RowKeys = {
  primaryKey: string;
  /** A second key that must be unique in the table, unless it is null. */
  uniqueKey?: string | null;
  references?: [fieldName: string, tableName: BackupTableName, key: string | null][];
};

const KEY_GETTERS: { [Name in BackupTableName]: (row: BackupRows[Name]) => RowKeys } = {
  settings: () => ({ primaryKey: 'settings' }),
  photos: (photo) => ({ primaryKey: photo.fileName }),
  sourceFiles: (sourceFile) => ({ primaryKey: sourceFile.id }),
  exercises: (exercise) => ({
    primaryKey: exercise.id,
    uniqueKey: exercise.slug,
    references: [
      ['photoFileName', 'photos', exercise.photoFileName],
      ['sourceFileId', 'sourceFiles', exercise.sourceFileId],
    ],
  }),
  slots: (slot) => ({
    primaryKey: slot.id,
    uniqueKey: `${slot.day} ${slot.exerciseId}`,
    references: [slot.exerciseId, ...slot.alternativeIds].map((id, index) => [
      index === 0 ? 'exerciseId' : 'alternativeIds',
      'exercises',
      id,
    ]),
  }),
  sessions: (session) => ({
    primaryKey: session.id,
    uniqueKey: session.state === 'active' ? session.state : null,
    references: [['sourceFileId', 'sourceFiles', session.sourceFileId]],
  }),
  sessionExercises: (sessionExercise) => ({
    primaryKey: sessionExercise.id,
    uniqueKey: `${sessionExercise.sessionId} ${sessionExercise.exerciseId}`,
    references: [
      ['sessionId', 'sessions', sessionExercise.sessionId],
      ['exerciseId', 'exercises', sessionExercise.exerciseId],
      ['slotId', 'slots', sessionExercise.slotId],
    ],
  }),
  sets: (set) => ({
    primaryKey: set.id,
    uniqueKey: `${set.isWarmup ? 'warmup' : 'working'} ${set.setIndex} ${set.sessionExerciseId}`,
    references: [
      ['sessionId', 'sessions', set.sessionId],
      ['sessionExerciseId', 'sessionExercises', set.sessionExerciseId],
      ['exerciseId', 'exercises', set.exerciseId],
    ],
  }),
};

type KeysByTable = Partial<Record<BackupTableName, Set<string>>>;

/**
 * Returns a function that throws `InvalidFieldError` for a duplicate key or a dangling reference.
 * Call it with each row of one backup, in the order of `BACKUP_TABLE_NAMES`.
 */
export function createKeyValidator() {
  const primaryKeys: KeysByTable = {};
  const uniqueKeys: KeysByTable = {};

  return function validateKeys<Name extends BackupTableName>(
    tableName: Name,
    row: BackupRows[Name],
  ): void {
    const { primaryKey, uniqueKey = null, references = [] } = KEY_GETTERS[tableName](row);
    const rowIndex = primaryKeys[tableName]?.size ?? 0;

    function addKey(keysByTable: KeysByTable, key: string) {
      const keys = (keysByTable[tableName] ??= new Set());
      if (keys.has(key))
        throw new InvalidFieldError(`${tableName}[${rowIndex}]`, `Duplicate key "${key}"`);
      keys.add(key);
    }

    addKey(primaryKeys, primaryKey);
    if (uniqueKey !== null) addKey(uniqueKeys, uniqueKey);
    for (const [fieldName, referencedTableName, key] of references) {
      if (key === null || primaryKeys[referencedTableName]?.has(key)) continue;
      throw new InvalidFieldError(
        `${tableName}[${rowIndex}].${fieldName}`,
        `Table ${referencedTableName} has no row with key "${key}"`,
      );
    }
  };
}
