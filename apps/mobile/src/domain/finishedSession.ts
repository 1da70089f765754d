import moment from 'moment';
import { countDaysBetween } from './localDate';
import type { LocalDate, Session, SessionDetail, SessionExerciseDetail, SetEntry } from './model';

/** Returns the warm-up sets of `detail`, followed by its working sets. */
export function listSetEntries(detail: SessionExerciseDetail): SetEntry[] {
  return [...detail.warmupSets, ...detail.workingSets];
}

/** Returns the exercises of `session` that have a warm-up set or a working set. */
export function listPerformedExercises(session: SessionDetail): SessionExerciseDetail[] {
  return session.exercises.filter((detail) => listSetEntries(detail).length > 0);
}

/** Returns the `setIndex` that follows the last working set of `exerciseId` in `session`. */
export function getNextSetIndex(session: SessionDetail, exerciseId: string): number {
  const detail = session.exercises.find((row) => row.exerciseId === exerciseId);
  return (detail?.workingSets.at(-1)?.setIndex ?? -1) + 1;
}

/** Returns whether `entry` is the only working set of `session`, or its only set of any kind. */
export function isOnlySet(session: SessionDetail, entry: SetEntry): boolean {
  if (!entry.isWarmup) return session.workingSetCount === 1;
  return session.exercises.flatMap(listSetEntries).length === 1;
}

export function calculateFinishTime(startedAt: Date, durationSec: number | null): Date {
  return moment(startedAt)
    .add(durationSec ?? 0, 'seconds')
    .toDate();
}

/**
 * Returns the times of `session` on `localDate`, at the same time of day. A session that would end
 * after `now` starts earlier, though not before `localDate`, so that later sessions sort after it.
 */
export function calculateTimesOnDate(
  session: Pick<Session, 'startedAt' | 'localDate' | 'durationSec'>,
  localDate: LocalDate,
  now: Date,
): Pick<Session, 'startedAt' | 'finishedAt' | 'localDate'> {
  const dayCount = countDaysBetween(session.localDate, localDate);
  const shiftedStart = moment(session.startedAt).add(dayCount, 'days');
  const latestStart = moment.max(
    moment(now).subtract(session.durationSec ?? 0, 'seconds'),
    moment(localDate),
  );
  const startedAt = moment.min(shiftedStart, latestStart).toDate();
  return { startedAt, finishedAt: calculateFinishTime(startedAt, session.durationSec), localDate };
}
