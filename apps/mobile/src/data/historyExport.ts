import { desc, eq, inArray } from 'drizzle-orm';
import type { Session } from '@/domain/model';
import type { Database } from './database';
import { sessionExercises, sessions, setEntries } from './schema';

/** Returns every finished session, oldest first. */
export function readFinishedSessions(database: Database): Session[] {
  return database
    .select()
    .from(sessions)
    .where(eq(sessions.state, 'finished'))
    .orderBy(sessions.localDate, sessions.startedAt)
    .all();
}

/** Returns the sets of `sessionIds`, ordered by exercise position with warm-up sets first. */
export function readSetsOfSessions(database: Database, sessionIds: string[]) {
  return database
    .select({
      sessionId: setEntries.sessionId,
      exerciseId: setEntries.exerciseId,
      setIndex: setEntries.setIndex,
      isWarmup: setEntries.isWarmup,
      reps: setEntries.reps,
      weightKg: setEntries.weightKg,
    })
    .from(sessionExercises)
    .innerJoin(setEntries, eq(setEntries.sessionExerciseId, sessionExercises.id))
    .where(inArray(sessionExercises.sessionId, sessionIds))
    .orderBy(sessionExercises.position, desc(setEntries.isWarmup), setEntries.setIndex)
    .all();
}
