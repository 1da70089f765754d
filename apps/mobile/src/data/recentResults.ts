import { and, desc, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { STALLED_SESSION_COUNT, type ExerciseResult } from '@/domain/weightSuggestions';
import type { Database } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { programSlots, sessionExercises } from './schema';
import { readWorkingSets } from './setEntries';

const getLastPlanQuery = definePreparedQuery((database) =>
  database
    .select({ sets: sessionExercises.sets, workingSetCount: sessionExercises.workingSetCount })
    .from(sessionExercises)
    .where(
      and(
        eq(sessionExercises.exerciseId, sql.placeholder('exerciseId')),
        // Listing both values lets SQLite read the end of each index range instead of sorting.
        inArray(sessionExercises.isCounted, [true, false]),
        ne(sessionExercises.sessionId, sql.placeholder('activeSessionId')),
      ),
    )
    .orderBy(desc(sessionExercises.startedAt))
    .limit(1)
    .prepare(),
);

const getSlotResultsQuery = definePreparedQuery((database) =>
  database
    .select({ id: sessionExercises.id, repMin: sessionExercises.repMin })
    .from(programSlots)
    .innerJoin(sessionExercises, eq(sessionExercises.exerciseId, programSlots.exerciseId))
    .where(
      and(
        eq(programSlots.id, sql.placeholder('slotId')),
        eq(sessionExercises.isCounted, true),
        gt(sessionExercises.startedAt, sql`coalesce(${programSlots.deloadDismissedAt}, 0)`),
      ),
    )
    .orderBy(desc(sessionExercises.startedAt))
    .limit(STALLED_SESSION_COUNT)
    .prepare(),
);

/** Returns whether the last finished session that planned `exerciseId` logged all of its sets. */
export function isLastPlanComplete(
  database: Database,
  exerciseId: string,
  activeSessionId: string,
): boolean {
  const row = getLastPlanQuery(database).get({ exerciseId, activeSessionId });
  return row !== undefined && row.workingSetCount >= Math.max(row.sets, 1);
}

/** Returns the last three results of a slot's exercise after `deloadDismissedAt`, newest first. */
export function readSlotResults(database: Database, slotId: string): ExerciseResult[] {
  return getSlotResultsQuery(database)
    .all({ slotId })
    .map(({ id, repMin }) => ({ repMin, workingSets: readWorkingSets(database, id) }));
}
