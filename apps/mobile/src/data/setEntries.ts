import { and, eq, sql } from 'drizzle-orm';
import type { SetEntry, SetValues } from '@/domain/model';
import type { Database } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { setEntries } from './schema';
import { findLatestSessionExercise } from './sessionExercises';

const getWorkingSetsQuery = definePreparedQuery((database) =>
  database
    .select({ reps: setEntries.reps, weightKg: setEntries.weightKg })
    .from(setEntries)
    .where(
      and(
        eq(setEntries.sessionExerciseId, sql.placeholder('sessionExerciseId')),
        eq(setEntries.isWarmup, false),
      ),
    )
    .orderBy(setEntries.setIndex)
    .prepare(),
);

export function readWorkingSets(database: Database, sessionExerciseId: string): SetValues[] {
  return getWorkingSetsQuery(database).all({ sessionExerciseId });
}

/** Returns the working sets of `exerciseId` in the most recent finished session that has any. */
export function readPreviousSets(database: Database, exerciseId: string): SetValues[] {
  const sessionExercise = findLatestSessionExercise(database, exerciseId);
  return sessionExercise ? readWorkingSets(database, sessionExercise.id) : [];
}

export function insertSetEntry(database: Database, setEntry: SetEntry): void {
  database.insert(setEntries).values(setEntry).run();
}

export function updateSetEntry(
  database: Database,
  setEntryId: string,
  changes: Partial<SetEntry>,
): void {
  database.update(setEntries).set(changes).where(eq(setEntries.id, setEntryId)).run();
}

export function deleteSetEntry(database: Database, setEntryId: string): void {
  database.delete(setEntries).where(eq(setEntries.id, setEntryId)).run();
}

/** Makes the indices of `orderedSets` contiguous from 0. The sets must be in ascending order. */
export function reindexSetEntries(database: Database, orderedSets: SetEntry[]): void {
  orderedSets.forEach((entry, setIndex) => {
    if (entry.setIndex !== setIndex) updateSetEntry(database, entry.id, { setIndex });
  });
}
