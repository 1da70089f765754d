import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { addDays, addMonths } from '@/domain/localDate';
import type { LocalDate, Session, SessionDetail } from '@/domain/model';
import type { Database } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { sessions } from './schema';
import { findSessionDetail } from './sessionDetails';

export type CalendarEntry = Pick<Session, 'id' | 'day' | 'localDate'>;

const IS_FINISHED = eq(sessions.state, 'finished');

const getEntriesQuery = definePreparedQuery((database) =>
  database
    .select({ id: sessions.id, day: sessions.day, localDate: sessions.localDate })
    .from(sessions)
    .where(
      and(
        IS_FINISHED,
        gte(sessions.localDate, sql.placeholder('startDate')),
        lt(sessions.localDate, sql.placeholder('endDate')),
      ),
    )
    .orderBy(sessions.localDate, sessions.startedAt)
    .prepare(),
);

/** Returns the finished sessions of the month that starts on `monthStart`, oldest first. */
export function readCalendarEntries(database: Database, monthStart: LocalDate): CalendarEntry[] {
  return getEntriesQuery(database).all({
    startDate: monthStart,
    endDate: addMonths(monthStart, 1),
  });
}

/** Returns the finished sessions of `date` with their sets, oldest first. */
export function readSessionsOnDate(database: Database, date: LocalDate): SessionDetail[] {
  return getEntriesQuery(database)
    .all({ startDate: date, endDate: addDays(date, 1) })
    .flatMap(({ id }) => findSessionDetail(database, id) ?? []);
}

/** Returns the date of the most recent finished session, or undefined when there is none. */
export function findLatestSessionDate(database: Database): LocalDate | undefined {
  return database
    .select({ localDate: sessions.localDate })
    .from(sessions)
    .where(IS_FINISHED)
    .orderBy(desc(sessions.localDate))
    .limit(1)
    .get()?.localDate;
}
