import type { Database } from '@/data/database';
import { updateSessionExercise } from '@/data/sessionExercises';
import type { SessionExercisePlan } from '@/domain/model';

/** Stores the index of each of `orderedRows` as its position. */
export function saveSessionOrder(database: Database, orderedRows: SessionExercisePlan[]): void {
  orderedRows.forEach((row, position) => {
    if (row.position !== position) updateSessionExercise(database, row.id, { position });
  });
}
