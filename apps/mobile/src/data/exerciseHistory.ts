import { and, count, desc, eq, inArray } from 'drizzle-orm';
import { groupBy } from '@/domain/collections';
import type { PersonalRecord, SessionExercise, SetValues } from '@/domain/model';
import type { Database } from './database';
import { findExercise } from './exercises';
import { readRecords } from './records';
import { sessionExercises, setEntries } from './schema';
import { matchCountedRows } from './sessionExercises';

export const HISTORY_PAGE_SIZE = 12;

export type ExerciseHistoryEntry = SessionExercise & {
  workingSets: SetValues[];
  records: PersonalRecord[];
};

/** Returns the number of finished sessions that have a working set of `exerciseId`. */
export function countExerciseHistory(database: Database, exerciseId: string): number {
  const row = database
    .select({ rowCount: count() })
    .from(sessionExercises)
    .where(matchCountedRows(exerciseId))
    .get();
  return row?.rowCount ?? 0;
}

/** Returns the page at zero-based `pageIndex` of the finished sessions of `exerciseId`, newest first. */
export function readExerciseHistoryPage(
  database: Database,
  exerciseId: string,
  pageIndex: number,
): ExerciseHistoryEntry[] {
  const exercise = findExercise(database, exerciseId);
  if (!exercise) return [];
  const rows = database
    .select()
    .from(sessionExercises)
    .where(matchCountedRows(exerciseId))
    .orderBy(desc(sessionExercises.startedAt))
    .limit(HISTORY_PAGE_SIZE)
    .offset(pageIndex * HISTORY_PAGE_SIZE)
    .all();
  const rowIds = rows.map(({ id }) => id);
  const { sessionExerciseId, reps, weightKg } = setEntries;
  const sets = database
    .select({ sessionExerciseId, reps, weightKg })
    .from(setEntries)
    .where(and(inArray(sessionExerciseId, rowIds), eq(setEntries.isWarmup, false)))
    .orderBy(setEntries.setIndex)
    .all();
  const setsByRowId = groupBy(sets, (set) => set.sessionExerciseId);
  return rows.map((row) => ({
    ...row,
    workingSets: setsByRowId.get(row.id) ?? [],
    records: readRecords(database, row, exercise.loadType),
  }));
}
