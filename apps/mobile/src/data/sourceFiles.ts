import { and, between, count, desc, eq, max, min, sql } from 'drizzle-orm';
import type { SessionFingerprint } from '@/domain/csv/selectNewSessions';
import type { LocalDate, SourceFile } from '@/domain/model';
import type { Database } from './database';
import { updateExercise } from './exercises';
import {
  exercises,
  programSlots,
  sessionExercises,
  sessions,
  setEntries,
  sourceFiles,
} from './schema';
import { matchCountedRows } from './sessionExercises';

/** The dates are null when every session of the file has been deleted. */
export type SourceFileSummary = SourceFile & {
  sessionCount: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
};

export function insertSourceFile(database: Database, sourceFile: SourceFile): void {
  database.insert(sourceFiles).values(sourceFile).run();
}

/** Returns every imported file with its remaining sessions, newest first. */
export function readSourceFileSummaries(database: Database): SourceFileSummary[] {
  return database
    .select({
      sourceFile: sourceFiles,
      sessionCount: count(sessions.id),
      firstDate: min(sessions.localDate),
      lastDate: max(sessions.localDate),
    })
    .from(sourceFiles)
    .leftJoin(sessions, eq(sessions.sourceFileId, sourceFiles.id))
    .groupBy(sourceFiles.id)
    .orderBy(desc(sourceFiles.importedAt))
    .all()
    .map(({ sourceFile, ...totals }) => ({ ...sourceFile, ...totals }));
}

/** Returns the fingerprints of the finished sessions from `firstDate` to `lastDate` inclusive. */
export function readSessionFingerprints(
  database: Database,
  firstDate: LocalDate,
  lastDate: LocalDate,
): SessionFingerprint[] {
  return database
    .select({
      startedAt: sessions.startedAt,
      durationSec: sessions.durationSec,
      setCount: count(),
      repSum: sql<number>`sum(${setEntries.reps})`,
      weightSumKg: sql<number>`sum(${setEntries.weightKg})`,
    })
    .from(sessions)
    .innerJoin(setEntries, eq(setEntries.sessionId, sessions.id))
    .where(and(eq(sessions.state, 'finished'), between(sessions.localDate, firstDate, lastDate)))
    .groupBy(sessions.id)
    .all();
}

/** Returns the latest top set of `exerciseId`, with the file that its session came from. */
export function findLatestTopSet(database: Database, exerciseId: string) {
  return database
    .select({ weightKg: sessionExercises.topSetWeightKg, sourceFileId: sessions.sourceFileId })
    .from(sessionExercises)
    .innerJoin(sessions, eq(sessions.id, sessionExercises.sessionId))
    .where(matchCountedRows(exerciseId))
    .orderBy(desc(sessionExercises.startedAt))
    .limit(1)
    .get();
}

function findSessionWithExercise(database: Database, exerciseId: string) {
  return database
    .select({ sourceFileId: sessions.sourceFileId })
    .from(sessionExercises)
    .innerJoin(sessions, eq(sessions.id, sessionExercises.sessionId))
    .where(eq(sessionExercises.exerciseId, exerciseId))
    .limit(1)
    .get();
}

/**
 * Deletes a source file, its sessions, and the exercises that it created unless they are in the
 * program, in another session, or have a note or photo. Call it inside a transaction.
 */
export function deleteSourceFile(database: Database, sourceFileId: string): void {
  database.delete(sessions).where(eq(sessions.sourceFileId, sourceFileId)).run();

  const slots = database.select().from(programSlots).all();
  const programExerciseIds = new Set(
    slots.flatMap((slot) => [slot.exerciseId, ...slot.alternativeIds]),
  );
  const createdExercises = database
    .select()
    .from(exercises)
    .where(eq(exercises.sourceFileId, sourceFileId))
    .all();
  for (const { id, note, photoFileName } of createdExercises) {
    const session = findSessionWithExercise(database, id);
    // A later import that uses the exercise takes it over, so that undoing both deletes it.
    if (session) updateExercise(database, id, { sourceFileId: session.sourceFileId });
    else if (!programExerciseIds.has(id) && !note && !photoFileName)
      database.delete(exercises).where(eq(exercises.id, id)).run();
  }
  database.delete(sourceFiles).where(eq(sourceFiles.id, sourceFileId)).run();
}
