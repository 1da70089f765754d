import { createIndices } from '@/domain/collections';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';

const { sets, repMin, repMax } = DEFAULT_PRESCRIPTION;
const INITIAL_PEAK_FACTOR = 1.9;
const PEAK_GAIN_PER_CYCLE = 0.012;
const MAX_PEAK_FACTOR = 2.8;
const BREAK_PROBABILITY = 0.05;
const WEIGHT_FACTOR_AFTER = { deload: 0.95, trainingBreak: 0.82 };

/**
 * Simulates double progression: reps rise to the top of the range, then the weight rises. At a peak
 * weight, a deload or a training break starts the next cycle, whose peak is slightly higher.
 */
export function createLiftSimulation(
  firstWeightKg: number,
  incrementKg: number,
  getRandom: () => number,
) {
  let weightKg = firstWeightKg;
  let peakFactor = INITIAL_PEAK_FACTOR;
  let firstSetReps = repMin + 1 + getRandom() * 3;
  let isReadyForIncrease = false;
  // A relatively larger increment takes more sessions to earn.
  const meanRepGain = Math.min(0.03 * (firstWeightKg / incrementKg), 0.75) + 0.1;

  function startNextCycle() {
    const cause = getRandom() < BREAK_PROBABILITY ? 'trainingBreak' : 'deload';
    weightKg = Math.floor((weightKg * WEIGHT_FACTOR_AFTER[cause]) / incrementKg) * incrementKg;
    peakFactor += (MAX_PEAK_FACTOR - peakFactor) * PEAK_GAIN_PER_CYCLE;
  }

  function increaseWeight() {
    if (weightKg >= firstWeightKg * peakFactor) startNextCycle();
    else weightKg += incrementKg;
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
