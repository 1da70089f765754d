import { count, eq } from 'drizzle-orm';
import type { Exercise } from '@/domain/model';
import { requireRow, type Database } from './database';
import { exercises, setEntries } from './schema';

export function findExercise(database: Database, exerciseId: string): Exercise | undefined {
  return database.select().from(exercises).where(eq(exercises.id, exerciseId)).get();
}

export function readExercise(database: Database, exerciseId: string): Exercise {
  return requireRow(findExercise(database, exerciseId), 'exercises', exerciseId);
}

/** Returns every exercise, deleted ones included, ordered by name. */
export function readExercises(database: Database): Exercise[] {
  return database.select().from(exercises).orderBy(exercises.name).all();
}

export function insertExercise(database: Database, exercise: Exercise): void {
  database.insert(exercises).values(exercise).run();
}

export function updateExercise(
  database: Database,
  exerciseId: string,
  changes: Partial<Exercise>,
): void {
  database.update(exercises).set(changes).where(eq(exercises.id, exerciseId)).run();
}

/** Counts the logged sets of `exerciseId`, including warm-up sets and those of the active session. */
export function countExerciseSets(database: Database, exerciseId: string): number {
  const row = database
    .select({ setCount: count() })
    .from(setEntries)
    .where(eq(setEntries.exerciseId, exerciseId))
    .get();
  return row?.setCount ?? 0;
}
