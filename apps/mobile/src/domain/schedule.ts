import { createIndices } from './collections';
import { addDays, countDaysBetween } from './localDate';
import type { Day, LocalDate, Schedule, Session } from './model';

export type ScheduleEntry = Pick<Session, 'day' | 'localDate'>;

export type WeekDate = {
  localDate: LocalDate;
  /** The days completed or planned on this date; empty on a rest day. */
  days: Day[];
  isCompleted: boolean;
};

const NEXT_DAY: Record<Day, Day> = { push: 'pull', pull: 'legs', legs: 'push' };
const THREE_DAY_SESSIONS_PER_WEEK = 3;
const SIX_DAY_MAX_CONSECUTIVE_DAYS = 6;

/** Returns the day that follows `lastSession`, or Push when there is none. */
export function getSuggestedDay(lastSession: ScheduleEntry | undefined): Day {
  return lastSession ? NEXT_DAY[lastSession.day] : 'push';
}

/** Returns the two days that follow `day`, in rotation order. */
export function getFollowingDays(day: Day): Day[] {
  return [NEXT_DAY[day], NEXT_DAY[NEXT_DAY[day]]];
}

/** Returns whether `date` is a rest of the 5-day cycle: the date after Pull or Legs. */
export function isRestDay(
  schedule: Schedule,
  lastSession: ScheduleEntry | undefined,
  date: LocalDate,
): boolean {
  if (schedule !== 'five' || !lastSession) return false;
  return lastSession.day !== 'push' && countDaysBetween(lastSession.localDate, date) === 1;
}

function isRestPlanned(
  schedule: Schedule,
  entries: ScheduleEntry[],
  date: LocalDate,
  weekDates: LocalDate[],
): boolean {
  const hasSession = (localDate: LocalDate) =>
    entries.some((entry) => entry.localDate === localDate);
  switch (schedule) {
    case 'three':
      return (
        hasSession(addDays(date, -1)) ||
        weekDates.filter(hasSession).length >= THREE_DAY_SESSIONS_PER_WEEK
      );
    case 'five':
      return isRestDay(schedule, entries.at(-1), date);
    case 'six':
      return createIndices(SIX_DAY_MAX_CONSECUTIVE_DAYS).every((index) =>
        hasSession(addDays(date, -1 - index)),
      );
  }
}

type WeekPlanInput = {
  schedule: Schedule;
  /** The most recent finished sessions, oldest first, covering the last two weeks. */
  recentSessions: ScheduleEntry[];
  /** The day of the active session, which is today's plan regardless of the schedule. */
  activeDay?: Day;
  weekDates: LocalDate[];
  today: LocalDate;
};

/** Returns each of `weekDates` with its completed days or, from `today` on, its planned day. */
export function planWeek({
  schedule,
  recentSessions,
  activeDay,
  weekDates,
  today,
}: WeekPlanInput): WeekDate[] {
  const entries = [...recentSessions];

  function getPlannedDay(date: LocalDate): Day | undefined {
    if (date === today && activeDay) return activeDay;
    if (date < today || isRestPlanned(schedule, entries, date, weekDates)) return undefined;
    return getSuggestedDay(entries.at(-1));
  }

  return weekDates.map((localDate) => {
    const completedDays = recentSessions
      .filter((session) => session.localDate === localDate)
      .map((session) => session.day);
    if (completedDays.length > 0)
      return { localDate, days: [...new Set(completedDays)], isCompleted: true };

    const day = getPlannedDay(localDate);
    if (day) entries.push({ day, localDate });
    return { localDate, days: day ? [day] : [], isCompleted: false };
  });
}
