import { createIndices } from '@/domain/collections';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';

const { sets, repMin, repMax } = DEFAULT_PRESCRIPTION;
const MAX_WEIGHT_FACTOR = 1.9;
const WEIGHT_FACTOR_AFTER_BREAK = 1.3;

/**
 * Simulates double progression: reps rise to the top of the range, then the weight rises. At
 * `MAX_WEIGHT_FACTOR` times the first weight, a training break lowers the weight again.
 */
export function createLiftSimulation(
  firstWeightKg: number,
  incrementKg: number,
  getRandom: () => number,
) {
  let weightKg = firstWeightKg;
  let firstSetReps = repMin + 1 + getRandom() * 3;
  let isReadyForIncrease = false;
  // A relatively larger increment takes more sessions to earn.
  const meanRepGain = Math.min(0.03 * (firstWeightKg / incrementKg), 0.75) + 0.1;

  function increaseWeight() {
    const hasPeaked = weightKg >= firstWeightKg * MAX_WEIGHT_FACTOR;
    const weightAfterBreakKg =
      Math.round((firstWeightKg * (WEIGHT_FACTOR_AFTER_BREAK + getRandom() * 0.4)) / incrementKg) *
      incrementKg;
    weightKg = hasPeaked ? weightAfterBreakKg : weightKg + incrementKg;
    firstSetReps = repMin + 1 + getRandom();
  }

  function performSets() {
    if (isReadyForIncrease) increaseWeight();
    else firstSetReps += meanRepGain * (getRandom() * 2.6 - 0.3);
    const reps = createIndices(sets).map((setIndex) =>
      Math.min(Math.round(firstSetReps - setIndex * (0.5 + getRandom() * 0.4)), repMax),
    );
    isReadyForIncrease = reps.every((repCount) => repCount === repMax);
    return reps.map((repCount) => ({ reps: repCount, weightKg, isWarmup: false }));
  }

  return { performSets, getWeightKg: () => weightKg };
}
