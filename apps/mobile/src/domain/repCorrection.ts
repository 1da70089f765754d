import { createIndices } from './collections';
import { clamp, LOGGED_REPS_RANGE } from './limits';
import type { SetEntry } from './model';

const OPTION_COUNT = 7;
const MAX_OFFSET = (OPTION_COUNT - 1) / 2;

function createOptionsAround(centerReps: number): number[] {
  const firstReps = clamp(centerReps - MAX_OFFSET, {
    min: LOGGED_REPS_RANGE.min,
    max: LOGGED_REPS_RANGE.max - OPTION_COUNT + 1,
  });
  return createIndices(OPTION_COUNT).map((index) => firstReps + index);
}

/** Returns seven consecutive rep counts around `targetReps`, or around `reps` if those omit it. */
export function getRepCorrectionOptions({
  targetReps,
  reps,
}: Pick<SetEntry, 'targetReps' | 'reps'>): number[] {
  const options = createOptionsAround(targetReps);
  return options.includes(reps) ? options : createOptionsAround(reps);
}
