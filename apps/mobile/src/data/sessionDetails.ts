import { eq, sql } from 'drizzle-orm';
import { getPendingWeightKg } from '@/domain/activeExercise';
import { groupBy } from '@/domain/collections';
import type {
  ActiveSession,
  SessionDetail,
  SessionExerciseDetail,
  SetRecord,
} from '@/domain/model';
import type { Database } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { isLastPlanComplete } from './recentResults';
import { readSetRecords } from './records';
import { exercises, sessionExercises, setEntries } from './schema';
import { findActiveSessionRow, findSession } from './sessions';
import { readPreviousSets } from './setEntries';

const getSetsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(setEntries)
    .where(eq(setEntries.sessionId, sql.placeholder('sessionId')))
    .orderBy(setEntries.setIndex)
    .prepare(),
);

const getExercisesQuery = definePreparedQuery((database) =>
  database
    .select({ sessionExercise: sessionExercises, exercise: exercises })
    .from(sessionExercises)
    .innerJoin(exercises, eq(exercises.id, sessionExercises.exerciseId))
    .where(eq(sessionExercises.sessionId, sql.placeholder('sessionId')))
    .orderBy(sessionExercises.position)
    .prepare(),
);

/** Returns the exercises of a session by position, including those without a logged set. */
export function readSessionExerciseDetails(
  database: Database,
  sessionId: string,
): SessionExerciseDetail[] {
  const sets = getSetsQuery(database).all({ sessionId });
  const setsBySessionExerciseId = groupBy(sets, (set) => set.sessionExerciseId);

  return getExercisesQuery(database)
    .all({ sessionId })
    .map(({ sessionExercise, exercise }) => {
      const exerciseSets = setsBySessionExerciseId.get(sessionExercise.id) ?? [];
      return {
        ...sessionExercise,
        exercise,
        workingSets: exerciseSets.filter((set) => !set.isWarmup),
        warmupSets: exerciseSets.filter((set) => set.isWarmup),
      };
    });
}

export function findSessionDetail(
  database: Database,
  sessionId: string,
): SessionDetail | undefined {
  const session = findSession(database, sessionId);
  return session && { ...session, exercises: readSessionExerciseDetails(database, sessionId) };
}

/** Returns the records that a session set, in the order of its exercises. */
export function readSessionRecords(database: Database, sessionId: string): SetRecord[] {
  return readSessionExerciseDetails(database, sessionId).flatMap((detail) =>
    readSetRecords(database, detail),
  );
}

export function findActiveSession(database: Database): ActiveSession | undefined {
  const session = findActiveSessionRow(database);
  if (!session) return undefined;
  const activeExercises = readSessionExerciseDetails(database, session.id).map((detail) => ({
    ...detail,
    weightKg: getPendingWeightKg(detail),
    previousSets: readPreviousSets(database, detail.exerciseId),
    isLastPlanComplete: isLastPlanComplete(database, detail.exerciseId, session.id),
    records: readSetRecords(database, detail),
  }));
  return { ...session, exercises: activeExercises };
}
