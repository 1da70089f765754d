import { sumBy } from './collections';
import type {
  ExerciseTotals,
  LoadType,
  Session,
  SessionExercise,
  SessionExercisePlan,
  SessionTotals,
  SetValues,
} from './model';
import { isHigherLoad, isSameWeight } from './weight';

/** Returns the Epley estimate `weightKg × (1 + reps / 30)`. */
export function estimateOneRepMaxKg({ weightKg, reps }: SetValues): number {
  return weightKg * (1 + reps / 30);
}

/** Returns the set with the highest load and, among equal loads, the most reps. */
function findTopSet(sets: SetValues[], loadType: LoadType): SetValues | undefined {
  return sets.reduce<SetValues | undefined>((topSet, set) => {
    if (!topSet || isHigherLoad(set.weightKg, topSet.weightKg, loadType)) return set;
    return isSameWeight(set.weightKg, topSet.weightKg) && set.reps > topSet.reps ? set : topSet;
  }, undefined);
}

export function calculateExerciseTotals(
  workingSets: SetValues[],
  loadType: LoadType,
): ExerciseTotals {
  const setsWithReps = workingSets.filter((set) => set.reps > 0);
  const topSet = findTopSet(setsWithReps, loadType);
  return {
    workingSetCount: workingSets.length,
    totalReps: sumBy(workingSets, (set) => set.reps),
    volumeKg: loadType === 'assisted' ? 0 : sumBy(workingSets, (set) => set.reps * set.weightKg),
    topSetWeightKg: topSet?.weightKg ?? null,
    topSetReps: topSet?.reps ?? null,
    bestOneRepMaxKg:
      topSet && loadType === 'external' ? Math.max(...setsWithReps.map(estimateOneRepMaxKg)) : null,
    bestReps: topSet ? Math.max(...setsWithReps.map((set) => set.reps)) : null,
  };
}

/** Returns every field of a `SessionExercise` that is derived from its session and its sets. */
export function deriveSessionExerciseFields(
  session: Pick<Session, 'state' | 'startedAt' | 'localDate'>,
  workingSets: SetValues[],
  loadType: LoadType,
): Omit<SessionExercise, keyof SessionExercisePlan> {
  return {
    ...calculateExerciseTotals(workingSets, loadType),
    startedAt: session.startedAt,
    localDate: session.localDate,
    isCounted: session.state === 'finished' && workingSets.length > 0,
  };
}

export function calculateSessionTotals(exerciseTotals: SessionTotals[]): SessionTotals {
  return {
    workingSetCount: sumBy(exerciseTotals, (totals) => totals.workingSetCount),
    volumeKg: sumBy(exerciseTotals, (totals) => totals.volumeKg),
  };
}

/** Returns the change from `previousVolumeKg` in whole percent, or null when either volume is 0. */
export function calculateVolumeChangePercent(
  volumeKg: number,
  previousVolumeKg: number,
): number | null {
  if (volumeKg === 0 || previousVolumeKg === 0) return null;
  return Math.round((volumeKg / previousVolumeKg - 1) * 100);
}
