import { sumBy } from './collections';
import type { Exercise, LoadType, Prescription, SetValues, Settings } from './model';
import {
  addWeight,
  getIncrementKg,
  getProgressSign,
  isHigherLoad,
  isSameWeight,
  isWeightUnset,
} from './weight';

export const STALLED_SESSION_COUNT = 3;
const DELOAD_FRACTION = 0.1;

/** The current targets of an exercise, with its effective increment. */
type ExerciseTargets = Pick<Prescription, 'sets' | 'repMin' | 'repMax'> & {
  weightKg: number;
  incrementKg: number;
  loadType: LoadType;
};

/** The working sets of an exercise in one finished session, and its `repMin` at that time. */
export type ExerciseResult = { repMin: number; workingSets: SetValues[] };

export function getExerciseTargets(
  plan: Prescription & { weightKg: number; exercise: Exercise },
  settings: Settings,
): ExerciseTargets {
  return { ...plan, incrementKg: getIncrementKg(plan, settings), loadType: plan.exercise.loadType };
}

/**
 * Returns the weight one increment harder when `lastSets` has every planned set at `repMax` and at
 * the current weight. Otherwise returns null. Sets beyond the planned count are ignored.
 */
export function suggestWeightIncrease(
  { sets, repMax, weightKg, incrementKg, loadType }: ExerciseTargets,
  lastSets: SetValues[],
): number | null {
  if (isWeightUnset(weightKg, loadType) || lastSets.length < Math.max(sets, 1)) return null;
  const hasReachedRepMax = lastSets
    .slice(0, sets)
    .every((set) => set.reps >= repMax && isSameWeight(set.weightKg, weightKg));
  const suggestedKg = addWeight(weightKg, getProgressSign(loadType) * incrementKg);
  return hasReachedRepMax && !isSameWeight(suggestedKg, weightKg) ? suggestedKg : null;
}

/** Returns whether each of `results`, newest first, missed the rep range without gaining reps. */
function isStalled(
  { repMin, weightKg, loadType }: ExerciseTargets,
  results: ExerciseResult[],
): boolean {
  const listSetsAtWeight = ({ workingSets }: ExerciseResult) =>
    workingSets.filter((set) => isSameWeight(set.weightKg, weightKg));
  const countReps = (result: ExerciseResult) => sumBy(listSetsAtWeight(result), (set) => set.reps);

  return results.every((result, index) => {
    const olderResult = results[index + 1];
    const hasGainedReps = olderResult !== undefined && countReps(result) > countReps(olderResult);
    const hasHigherLoad = result.workingSets.some((set) =>
      isHigherLoad(set.weightKg, weightKg, loadType),
    );
    // A set that was in range at the time, or is in range now, is not a miss.
    const hasMissedRange = listSetsAtWeight(result).some(
      (set) => set.reps < Math.min(repMin, result.repMin),
    );
    return hasMissedRange && !hasGainedReps && !hasHigherLoad;
  });
}

/**
 * Returns a weight about 10% easier, in whole increments, when the first three of `recentResults`
 * (newest first) stalled at the current weight. Otherwise returns null.
 */
export function suggestDeload(
  targets: ExerciseTargets,
  recentResults: ExerciseResult[],
): number | null {
  const { weightKg, incrementKg, loadType } = targets;
  const results = recentResults.slice(0, STALLED_SESSION_COUNT);
  if (results.length < STALLED_SESSION_COUNT || !isStalled(targets, results)) return null;

  const incrementCount = Math.max(Math.round((weightKg * DELOAD_FRACTION) / incrementKg), 1);
  const deloadKg = addWeight(weightKg, -getProgressSign(loadType) * incrementCount * incrementKg);
  return isSameWeight(deloadKg, weightKg) || isWeightUnset(deloadKg, loadType) ? null : deloadKg;
}
