import { InvalidFieldError } from './BackupError';
import type { BackupRows, BackupTableName } from './backupFile';

/** With `uniqueKey`, the referenced row must have that key too. A null `key` references nothing. */
type Reference = [
  fieldName: string,
  tableName: BackupTableName,
  key: string | null,
  uniqueKey?: string,
];

/** The key constraints of one row. */
type RowKeys = {
  primaryKey: string;
  /** A second key that must be unique in the table, unless it is null. */
  uniqueKey?: string | null;
  references?: Reference[];
};

const getSessionExerciseKey = (row: { sessionId: string; exerciseId: string }) =>
  `${row.sessionId} ${row.exerciseId}`;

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
    uniqueKey: getSessionExerciseKey(sessionExercise),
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
      ['exerciseId', 'exercises', set.exerciseId],
      ['sessionExerciseId', 'sessionExercises', set.sessionExerciseId, getSessionExerciseKey(set)],
    ],
  }),
};

/** Per table, the row index of each key. */
type KeysByTable = Partial<Record<BackupTableName, Map<string, number>>>;

/**
 * Returns a function that throws `InvalidFieldError` for a duplicate key or a dangling reference.
 * Call it with each row of one backup, in the order of `BACKUP_TABLE_NAMES`.
 */
export function createKeyValidator() {
  const primaryKeys: KeysByTable = {};
  const uniqueKeys: KeysByTable = {};

  function isResolved([, tableName, key, uniqueKey]: Reference): boolean {
    if (key === null) return true;
    const rowIndex = primaryKeys[tableName]?.get(key);
    if (rowIndex === undefined) return false;
    return uniqueKey === undefined || uniqueKeys[tableName]?.get(uniqueKey) === rowIndex;
  }

  return function validateKeys<Name extends BackupTableName>(
    tableName: Name,
    row: BackupRows[Name],
  ): void {
    const { primaryKey, uniqueKey = null, references = [] } = KEY_GETTERS[tableName](row);
    const rowIndex = primaryKeys[tableName]?.size ?? 0;

    function addKey(keysByTable: KeysByTable, key: string) {
      const keys = (keysByTable[tableName] ??= new Map<string, number>());
      if (keys.has(key))
        throw new InvalidFieldError(`${tableName}[${rowIndex}]`, `Duplicate key "${key}"`);
      keys.set(key, rowIndex);
    }

    addKey(primaryKeys, primaryKey);
    if (uniqueKey !== null) addKey(uniqueKeys, uniqueKey);
    for (const reference of references) {
      if (isResolved(reference)) continue;
      const [fieldName, referencedTableName, key] = reference;
      throw new InvalidFieldError(
        `${tableName}[${rowIndex}].${fieldName}`,
        `Table ${referencedTableName} has no matching row with key "${key}"`,
      );
    }
  };
}
