import { clamp } from './limits';
import type { LoadType, SetValues } from './model';
import { isHigherLoad } from './weight';

type TargetRepsInput = {
  setIndex: number;
  repMin: number;
  repMax: number;
  weightKg: number;
  loadType: LoadType;
  /** Working sets of the exercise's most recent finished session. */
  previousSets: SetValues[];
  /** The set before `setIndex` in the active session. */
  precedingSet: SetValues | undefined;
};

function predictReps({
  setIndex,
  repMin,
  repMax,
  weightKg,
  loadType,
  previousSets,
  precedingSet,
}: TargetRepsInput): number {
  const previousSet = previousSets[setIndex] ?? previousSets.at(-1);
  if (!previousSet || isHigherLoad(weightKg, previousSet.weightKg, loadType)) {
    return precedingSet?.reps ?? repMin;
  }
  const previousReps = clamp(previousSet.reps, { min: repMin, max: repMax });
  if (!precedingSet) return previousReps;

  const isLoadLowered = isHigherLoad(precedingSet.weightKg, weightKg, loadType);
  return isLoadLowered ? previousReps : Math.min(previousReps, precedingSet.reps);
}

/** Returns the reps that one tap logs for the set at `setIndex`, in [1, `repMax`]. */
export function calculateTargetReps(input: TargetRepsInput): number {
  return clamp(predictReps(input), { min: 1, max: input.repMax });
}
