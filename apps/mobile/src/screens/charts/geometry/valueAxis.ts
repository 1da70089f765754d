import type { Range } from '@/domain/limits';

const STEP_FACTORS = [1, 2, 5];
// For 3 to 5 steps, react-native-chart-kit derives the same step for its grid lines.
const MIN_STEP_COUNT = 3;
const MAX_STEP_COUNT = 5;
/** The smallest step relative to the highest value, so that a tiny change does not fill the plot. */
const MIN_RELATIVE_STEP = 0.02;

/** Returns non-negative bounds around `values` that are multiples of a round, whole step. */
export function calculateValueDomain(values: number[]): Range {
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(maxValue, ...values);
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const factor of STEP_FACTORS) {
      const step = factor * magnitude;
      // The lower bound is strictly below `minValue`, which leaves an area under the line.
      const min = Math.max(Math.ceil(minValue / step) - 1, 0) * step;
      const stepCount = Math.max(Math.ceil((maxValue - min) / step), MIN_STEP_COUNT);
      if (stepCount <= MAX_STEP_COUNT && step >= maxValue * MIN_RELATIVE_STEP)
        return { min, max: min + stepCount * step };
    }
  }
}
