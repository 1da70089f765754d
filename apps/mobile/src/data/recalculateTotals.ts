import { eq } from 'drizzle-orm';
import { calculateSessionTotals, deriveSessionExerciseFields } from '@/domain/totals';
import { requireRow, type Database } from './database';
import { hasChanges } from './hasChanges';
import { sessionExercises } from './schema';
import { findSessionDetail } from './sessionDetails';
import { updateSessionExercise } from './sessionExercises';
import { updateSession } from './sessions';

/**
 * Recomputes the derived fields of a session and of its exercises. Call it inside every
 * transaction that changes the session's sets, `state`, `startedAt` or `localDate`.
 */
export function recalculateSessionTotals(database: Database, sessionId: string): void {
  const session = requireRow(findSessionDetail(database, sessionId), 'sessions', sessionId);
  const exerciseTotals = session.exercises.map((detail) => {
    const fields = deriveSessionExerciseFields(
      session,
      detail.workingSets,
      detail.exercise.loadType,
    );
    if (hasChanges(detail, fields)) updateSessionExercise(database, detail.id, fields);
    return fields;
  });
  updateSession(database, sessionId, calculateSessionTotals(exerciseTotals));
}

/** Recomputes every session that contains `exerciseId`, after a change of its load type. */
export function recalculateExerciseTotals(database: Database, exerciseId: string): void {
  const rows = database
    .select({ sessionId: sessionExercises.sessionId })
    .from(sessionExercises)
    .where(eq(sessionExercises.exerciseId, exerciseId))
    .all();
  for (const { sessionId } of rows) recalculateSessionTotals(database, sessionId);
}
