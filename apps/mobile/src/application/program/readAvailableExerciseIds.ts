import type { Database } from '@/data/database';
import { readExercises } from '@/data/exercises';

/**
 * Returns the exercises that can join the program. An undo must check them, because its exercise
 * may since have been deleted, or removed with the import that created it.
 */
export function readAvailableExerciseIds(database: Database): Set<string> {
  const exercises = readExercises(database).filter(({ deletedAt }) => !deletedAt);
  return new Set(exercises.map(({ id }) => id));
}
