import { createIndices, groupBy, sumBy } from '../collections';
import type { Session } from '../model';
import { WEIGHT_TOLERANCE_KG } from '../weight';
import type { CsvSession } from './collectSessions';

/** What identifies a session across exports. The sums include warm-up sets. */
export type SessionFingerprint = Pick<Session, 'startedAt' | 'durationSec'> & {
  setCount: number;
  repSum: number;
  weightSumKg: number;
};

const MS_PER_MINUTE = 60_000;
/** Some time zones differ by half an hour. */
const SHIFT_STEP_MIN = 30;
/** Below 24 h, so that an identical session at the same time on the next day is new. */
const MAX_SHIFT_MIN = 23 * 60;
/** 0, 30, −30, 60, −60, … */
const SHIFTS_MIN = createIndices(MAX_SHIFT_MIN / SHIFT_STEP_MIN + 1).flatMap((index) =>
  index === 0 ? [0] : [index * SHIFT_STEP_MIN, -index * SHIFT_STEP_MIN],
);
/** An export in the other unit rounds each weight to two decimals. */
const EXPORT_TOLERANCE_KG = 10 * WEIGHT_TOLERANCE_KG;

// A spreadsheet drops the seconds of a time.
const getStartMinute = ({ startedAt }: Pick<Session, 'startedAt'>) =>
  Math.floor(startedAt.getTime() / MS_PER_MINUTE);

function hasSameContent({ sets, durationSec }: CsvSession, stored: SessionFingerprint): boolean {
  return (
    sets.length === stored.setCount &&
    durationSec === stored.durationSec &&
    sumBy(sets, (set) => set.reps) === stored.repSum &&
    Math.abs(sumBy(sets, (set) => set.weightKg) - stored.weightSumKg) <=
      EXPORT_TOLERANCE_KG * sets.length
  );
}

/**
 * Returns the `sessions` that are not among `storedSessions`. Each stored session accounts for at
 * most one: first one with its content and a start that differs by a time zone shift, then an
 * edited one that starts in the same minute, or at a shift that other sessions have shown.
 */
export function selectNewSessions(
  sessions: CsvSession[],
  storedSessions: SessionFingerprint[],
): CsvSession[] {
  const unmatchedByMinute = groupBy(storedSessions, getStartMinute);
  let newSessions = sessions;

  /** Removes the pairs that start `shiftMin` apart and satisfy `isMatch`, and returns their count. */
  function removeMatches(shiftMin: number, isMatch: typeof hasSameContent): number {
    const previousCount = newSessions.length;
    newSessions = newSessions.filter((session) => {
      const candidates = unmatchedByMinute.get(getStartMinute(session) + shiftMin);
      const index = candidates?.findIndex((stored) => isMatch(session, stored)) ?? -1;
      if (index >= 0) candidates?.splice(index, 1);
      return index < 0;
    });
    return previousCount - newSessions.length;
  }

  const observedShiftsMin = new Set([0]);
  for (const shiftMin of SHIFTS_MIN) {
    if (removeMatches(shiftMin, hasSameContent) > 0) observedShiftsMin.add(shiftMin);
  }
  for (const shiftMin of observedShiftsMin) removeMatches(shiftMin, () => true);
  return newSessions;
}
