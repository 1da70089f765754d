import type { Exercise, Settings, Unit } from './model';
import { convertFromKg, convertToKg, getDisplayWeight } from './weight';

/** A bar and the plate sizes available for it, in `unit`. Each size has unlimited pairs. */
export type Barbell = { unit: Unit; barWeight: number; plateSizes: number[] };

export type BarLoad = {
  /** The plates of one side in the barbell's unit, heaviest first. */
  plates: number[];
  /** The weight of the bar with the plates of both sides. */
  loadedWeightKg: number;
};

/** The plate sizes that Settings offers, heaviest first. */
export const PLATE_SIZES: Record<Unit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5, 0.25],
};

export const BARBELL_SETTING_KEYS = {
  kg: { barWeight: 'barWeightKg', plateSizes: 'platesKg' },
  lb: { barWeight: 'barWeightLb', plateSizes: 'platesLb' },
} as const;

export function getBarbell(settings: Settings): Barbell {
  const { unit } = settings;
  const keys = BARBELL_SETTING_KEYS[unit];
  return { unit, barWeight: settings[keys.barWeight], plateSizes: settings[keys.plateSizes] };
}

export function isBarbellExercise(exercise: Pick<Exercise, 'equipment' | 'loadType'>): boolean {
  return exercise.equipment === 'barbell' && exercise.loadType === 'external';
}

const convertToHundredths = (weight: number) => Math.round(weight * 100);

/**
 * Maps each total of plate pairs up to `maxTotal` to the last pair of its shortest combination.
 * All values are integers. The search is breadth-first, with `pairWeights` in descending order,
 * so among combinations of equal length it keeps the one with the heaviest plates.
 */
function mapLoadableTotals(pairWeights: number[], maxTotal: number): Map<number, number> {
  const lastPairByTotal = new Map([[0, 0]]);
  const queue = [0];
  for (const total of queue) {
    for (const pairWeight of pairWeights) {
      const nextTotal = total + pairWeight;
      if (nextTotal > maxTotal || lastPairByTotal.has(nextTotal)) continue;
      lastPairByTotal.set(nextTotal, pairWeight);
      queue.push(nextTotal);
    }
  }
  return lastPairByTotal;
}

/** Returns the load nearest to `weightKg`, with the fewest plates. A tie goes to the lighter load. */
export function findNearestLoad(weightKg: number, barbell: Barbell): BarLoad {
  const { unit, barWeight, plateSizes } = barbell;
  const targetTotal = convertToHundredths(convertFromKg(weightKg, unit) - barWeight);
  const pairWeights = plateSizes
    .map((size) => 2 * convertToHundredths(size))
    .filter((pairWeight) => pairWeight > 0)
    .sort((first, second) => second - first);
  const lastPairByTotal = mapLoadableTotals(pairWeights, targetTotal + (pairWeights.at(-1) ?? 0));
  const nearestTotal = [...lastPairByTotal.keys()]
    .sort((first, second) => first - second)
    .reduce((nearest, total) =>
      Math.abs(total - targetTotal) < Math.abs(nearest - targetTotal) ? total : nearest,
    );

  const plates: number[] = [];
  let remainingTotal = nearestTotal;
  while (remainingTotal > 0) {
    const pairWeight = lastPairByTotal.get(remainingTotal) ?? remainingTotal;
    plates.unshift(pairWeight / 2 / 100);
    remainingTotal -= pairWeight;
  }
  return { plates, loadedWeightKg: convertToKg(barWeight + nearestTotal / 100, unit) };
}

/** Returns the load nearest to `weightKg`, or null when `weightKg` is at or below the bar. */
export function calculatePlatesPerSide(weightKg: number, barbell: Barbell): BarLoad | null {
  if (getDisplayWeight(weightKg, barbell.unit) <= barbell.barWeight) return null;
  return findNearestLoad(weightKg, barbell);
}

/** Returns whether `load` is displayed as the same number as `weightKg`. */
export function isExactLoad(load: BarLoad, weightKg: number, unit: Unit): boolean {
  return getDisplayWeight(load.loadedWeightKg, unit) === getDisplayWeight(weightKg, unit);
}

export type PlateStack = { size: number; count: number };

/** Returns one stack per plate, except that a size with over `maxRepeatCount` plates is one stack. */
export function stackPlates(plates: number[], maxRepeatCount: number): PlateStack[] {
  return [...new Set(plates)].flatMap((size) => {
    const equalPlates = plates.filter((plate) => plate === size);
    return equalPlates.length > maxRepeatCount
      ? [{ size, count: equalPlates.length }]
      : equalPlates.map(() => ({ size, count: 1 }));
  });
}
