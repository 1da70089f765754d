import { and, between, desc, eq, exists, gte, isNotNull } from 'drizzle-orm';
import moment from 'moment';
import type { DayPoint, ExercisePoint } from '@/domain/chartPoints';
import type { Day, LocalDate } from '@/domain/model';
import type { ExerciseSetCount } from '@/domain/muscleSets';
import type { Database } from './database';
import { exercises, sessionExercises, sessions } from './schema';
import { matchCountedRows } from './sessionExercises';

// A chart reads thousands of rows. They are read as tuples, which skips Drizzle's per-field mapping.
type ExercisePointRow = [string, LocalDate, number, number, number | null, number];
type DayPointRow = [string, LocalDate, number, number | null];

/** Returns the condition for exercise rows whose `localDate` is `startDate` or later. */
function matchRowsSince(startDate: LocalDate) {
  // Only `startedAt` is indexed. No time zone is a whole day ahead of UTC.
  const earliestStartTime = moment.utc(startDate).subtract(1, 'day').toDate();
  return and(
    gte(sessionExercises.startedAt, earliestStartTime),
    gte(sessionExercises.localDate, startDate),
  );
}

/** Returns the sessions with a top set of `exerciseId` from `startDate` on, oldest first. */
export function readExercisePoints(
  database: Database,
  exerciseId: string,
  startDate: LocalDate | null,
): ExercisePoint[] {
  const rows = database
    .select({
      sessionId: sessionExercises.sessionId,
      localDate: sessionExercises.localDate,
      weightKg: sessionExercises.topSetWeightKg,
      reps: sessionExercises.topSetReps,
      bestOneRepMaxKg: sessionExercises.bestOneRepMaxKg,
      bestReps: sessionExercises.bestReps,
    })
    .from(sessionExercises)
    .where(
      and(
        matchCountedRows(exerciseId),
        isNotNull(sessionExercises.topSetReps),
        startDate ? matchRowsSince(startDate) : undefined,
      ),
    )
    .orderBy(sessionExercises.localDate, sessionExercises.startedAt)
    .values() as ExercisePointRow[];
  return rows.map(([sessionId, localDate, weightKg, reps, bestOneRepMaxKg, bestReps]) => ({
    sessionId,
    localDate,
    topSet: { weightKg, reps },
    bestOneRepMaxKg,
    bestReps,
  }));
}

/** Returns the finished sessions of `day` from `startDate` on, oldest first. */
export function readDayPoints(
  database: Database,
  day: Day,
  startDate: LocalDate | null,
): DayPoint[] {
  const rows = database
    .select({
      sessionId: sessions.id,
      localDate: sessions.localDate,
      volumeKg: sessions.volumeKg,
      durationSec: sessions.durationSec,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.state, 'finished'),
        eq(sessions.day, day),
        startDate ? gte(sessions.localDate, startDate) : undefined,
      ),
    )
    .orderBy(sessions.localDate, sessions.startedAt)
    .values() as DayPointRow[];
  return rows.map(([sessionId, localDate, volumeKg, durationSec]) => ({
    sessionId,
    localDate,
    volumeKg,
    durationSec,
  }));
}

/** Returns the id of every exercise with history, whether or not it is in the program or deleted. */
export function readPerformedExerciseIds(database: Database): string[] {
  const countedRows = database
    .select({ id: sessionExercises.id })
    .from(sessionExercises)
    .where(
      and(eq(sessionExercises.exerciseId, exercises.id), eq(sessionExercises.isCounted, true)),
    );
  return database
    .select({ id: exercises.id })
    .from(exercises)
    .where(exists(countedRows))
    .all()
    .map(({ id }) => id);
}

/** Returns the first exercise with a top set in the most recent finished session that has one. */
export function findLatestExerciseId(database: Database): string | undefined {
  return database
    .select({ exerciseId: sessionExercises.exerciseId })
    .from(sessions)
    .innerJoin(sessionExercises, eq(sessionExercises.sessionId, sessions.id))
    .where(and(eq(sessions.state, 'finished'), isNotNull(sessionExercises.topSetReps)))
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt), sessionExercises.position)
    .limit(1)
    .get()?.exerciseId;
}

/** Returns each exercise of the finished sessions from `startDate` to `endDate`, inclusive. */
export function readExerciseSetCounts(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): ExerciseSetCount[] {
  return database
    .select({
      muscles: exercises.muscles,
      secondaryMuscles: exercises.secondaryMuscles,
      workingSetCount: sessionExercises.workingSetCount,
    })
    .from(sessions)
    .innerJoin(sessionExercises, eq(sessionExercises.sessionId, sessions.id))
    .innerJoin(exercises, eq(exercises.id, sessionExercises.exerciseId))
    .where(and(eq(sessions.state, 'finished'), between(sessions.localDate, startDate, endDate)))
    .all();
}
