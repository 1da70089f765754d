import { and, count, desc, eq, gt, gte, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { sessions, sourceFiles } from '../schema';

const IS_FINISHED = eq(sessions.state, 'finished');

function countSessions(database: Database, condition: SQL | undefined): number {
  return database.select({ value: count() }).from(sessions).where(condition).get()?.value ?? 0;
}

function countLoggedSince(database: Database, time: Date): number {
  // `finishedAt` has no index, so the date of the last earlier session bounds the scan.
  const lastEarlierSession = database
    .select({ localDate: sessions.localDate })
    .from(sessions)
    .where(and(IS_FINISHED, lte(sessions.finishedAt, time)))
    .orderBy(desc(sessions.localDate))
    .limit(1)
    .get();
  return countSessions(
    database,
    and(
      IS_FINISHED,
      gte(sessions.localDate, lastEarlierSession?.localDate ?? ''),
      gt(sessions.finishedAt, time),
      // The unary plus keeps SQLite from choosing the index on this column, which is mostly null.
      isNull(sql`+${sessions.sourceFileId}`),
    ),
  );
}

function countImportedSince(database: Database, time: Date): number {
  const sourceFileIds = database
    .select({ id: sourceFiles.id })
    .from(sourceFiles)
    .where(gt(sourceFiles.importedAt, time));
  return countSessions(database, inArray(sessions.sourceFileId, sourceFileIds));
}

export function countFinishedSessions(database: Database): number {
  return countSessions(database, IS_FINISHED);
}

/** Counts the sessions finished or imported after `time`, or all finished ones when it is null. */
export function countSessionsAddedSince(database: Database, time: Date | null): number {
  if (time === null) return countFinishedSessions(database);
  return countLoggedSince(database, time) + countImportedSince(database, time);
}
