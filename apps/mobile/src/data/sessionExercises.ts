import { and, desc, eq, sql, type Placeholder } from 'drizzle-orm';
import type { SessionExercise } from '@/domain/model';
import type { Database } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { prepareInsert } from './prepareInsert';
import { sessionExercises } from './schema';

/** Returns the condition for rows of `exerciseId` that have a working set in a finished session. */
export function matchCountedRows(exerciseId: string | Placeholder) {
  return and(eq(sessionExercises.exerciseId, exerciseId), eq(sessionExercises.isCounted, true));
}

const getLatestRowQuery = definePreparedQuery((database) =>
  database
    .select({ id: sessionExercises.id, topSetWeightKg: sessionExercises.topSetWeightKg })
    .from(sessionExercises)
    .where(matchCountedRows(sql.placeholder('exerciseId')))
    .orderBy(desc(sessionExercises.startedAt))
    .limit(1)
    .prepare(),
);

const getRowInserter = definePreparedQuery((database) => prepareInsert(database, sessionExercises));

/** Returns the row of `exerciseId` in the most recent finished session that has a set of it. */
export function findLatestSessionExercise(
  database: Database,
  exerciseId: string,
): Pick<SessionExercise, 'id' | 'topSetWeightKg'> | undefined {
  return getLatestRowQuery(database).get({ exerciseId });
}

export function insertSessionExercise(database: Database, sessionExercise: SessionExercise): void {
  getRowInserter(database)(sessionExercise);
}

export function updateSessionExercise(
  database: Database,
  sessionExerciseId: string,
  changes: Partial<SessionExercise>,
): void {
  database
    .update(sessionExercises)
    .set(changes)
    .where(eq(sessionExercises.id, sessionExerciseId))
    .run();
}

/** Deletes the row and, by cascade, its sets. */
export function deleteSessionExercise(database: Database, sessionExerciseId: string): void {
  database.delete(sessionExercises).where(eq(sessionExercises.id, sessionExerciseId)).run();
}
