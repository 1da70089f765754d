import { and, desc, eq } from 'drizzle-orm';
import type { SessionExercise } from '@/domain/model';
import type { Database } from './database';
import { sessionExercises } from './schema';

/** Returns the condition for rows of `exerciseId` that have a working set in a finished session. */
export function matchCountedRows(exerciseId: string) {
  return and(eq(sessionExercises.exerciseId, exerciseId), eq(sessionExercises.isCounted, true));
}

/** Returns the row of `exerciseId` in the most recent finished session that has a set of it. */
export function findLatestSessionExercise(
  database: Database,
  exerciseId: string,
): Pick<SessionExercise, 'id' | 'topSetWeightKg'> | undefined {
  return database
    .select({ id: sessionExercises.id, topSetWeightKg: sessionExercises.topSetWeightKg })
    .from(sessionExercises)
    .where(matchCountedRows(exerciseId))
    .orderBy(desc(sessionExercises.startedAt))
    .limit(1)
    .get();
}

export function insertSessionExercise(database: Database, sessionExercise: SessionExercise): void {
  database.insert(sessionExercises).values(sessionExercise).run();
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
