import { sumBy } from './collections';
import type { LoadType, LocalDate, Session, SetValues } from './model';
import { calculateExerciseTotals } from './totals';
import { isSameWeight } from './weight';

/** One finished session on a chart. */
export type ChartPoint = { sessionId: string; localDate: LocalDate };

export type ExercisePoint = ChartPoint & {
  topSet: SetValues;
  /** Null when the load type is not `external`. */
  bestOneRepMaxKg: number | null;
  bestReps: number;
};

export type DayPoint = ChartPoint & Pick<Session, 'volumeKg' | 'durationSec'>;

export function hasWeightedTopSet(points: ExercisePoint[]): boolean {
  return points.some(({ topSet }) => topSet.weightKg > 0);
}

/** Returns the first point whose top set is the top set of all `points`. */
export function findBestSetPoint(
  points: ExercisePoint[],
  loadType: LoadType,
): ExercisePoint | undefined {
  const topSets = points.map((point) => point.topSet);
  const { topSetWeightKg, topSetReps } = calculateExerciseTotals(topSets, loadType);
  if (topSetWeightKg === null) return undefined;
  return points.find(
    ({ topSet }) => topSet.reps === topSetReps && isSameWeight(topSet.weightKg, topSetWeightKg),
  );
}

/** Returns the mean of the non-null `values`, or null when there are none. */
export function calculateMean(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return sumBy(knownValues, (value) => value) / knownValues.length;
}
