import { and, desc, eq, max, sql } from 'drizzle-orm';
import type { Day, LocalDate } from '@/domain/model';
import type { ScheduleEntry } from '@/domain/schedule';
import type { Database } from './database';
import { sessions } from './schema';

/** Covers the two weeks that the week plan depends on, at three sessions a day. */
const RECENT_SESSION_COUNT = 42;

type DayStatistics = { lastDate: LocalDate | null; averageDurationSec: number | null };

/** Returns the last date and the mean known duration of the finished sessions of `day`. */
export function readDayStatistics(database: Database, day: Day): DayStatistics {
  const statistics = database
    .select({
      lastDate: max(sessions.localDate),
      averageDurationSec: sql<number | null>`avg(${sessions.durationSec})`,
    })
    .from(sessions)
    .where(and(eq(sessions.state, 'finished'), eq(sessions.day, day)))
    .get();
  return statistics ?? { lastDate: null, averageDurationSec: null };
}

/** Returns the most recent finished sessions, oldest first. */
export function readRecentSessions(database: Database): ScheduleEntry[] {
  return database
    .select({ day: sessions.day, localDate: sessions.localDate })
    .from(sessions)
    .where(eq(sessions.state, 'finished'))
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt))
    .limit(RECENT_SESSION_COUNT)
    .all()
    .reverse();
}
