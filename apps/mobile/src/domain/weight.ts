import { clamp, WEIGHT_KG_RANGE, type Range } from './limits';
import type { LoadType, Prescription, SetValues, Settings, Unit } from './model';

const LB_PER_KG = 2.20462;

/** Above the error of a kg–lb round trip, and below the smallest typed step (0.01 lb). */
export const WEIGHT_TOLERANCE_KG = 0.001;

export const STANDARD_INCREMENT_KG: Record<Unit, number> = { kg: 2.5, lb: 5 / LB_PER_KG };

export function convertToKg(weight: number, unit: Unit): number {
  return unit === 'kg' ? weight : weight / LB_PER_KG;
}

/** Converts `weightKg` to `unit` with two decimals, the precision of fields and increments. */
export function convertFromKg(weightKg: number, unit: Unit): number {
  return Math.round((unit === 'kg' ? weightKg : weightKg * LB_PER_KG) * 100) / 100;
}

/** Converts `weightKg` to `unit` and rounds it to 0.5. */
export function getDisplayWeight(weightKg: number, unit: Unit): number {
  return Math.round(convertFromKg(weightKg, unit) * 2) / 2;
}

export function convertRangeFromKg(rangeKg: Range, unit: Unit): Range {
  return { min: convertFromKg(rangeKg.min, unit), max: convertFromKg(rangeKg.max, unit) };
}

export function isSameWeight(firstKg: number, secondKg: number): boolean {
  return Math.abs(firstKg - secondKg) < WEIGHT_TOLERANCE_KG;
}

/** Returns the sign of a weight change that is progress: less weight for an assisted exercise. */
export function getProgressSign(loadType: LoadType): 1 | -1 {
  return loadType === 'assisted' ? -1 : 1;
}

/** Returns whether `weightKg` is more load than `referenceKg`: heavier, or less assistance. */
export function isHigherLoad(weightKg: number, referenceKg: number, loadType: LoadType): boolean {
  return (weightKg - referenceKg) * getProgressSign(loadType) >= WEIGHT_TOLERANCE_KG;
}

/** Returns `weightKg + deltaKg`, clamped to `WEIGHT_KG_RANGE`. */
export function addWeight(weightKg: number, deltaKg: number): number {
  const sumKg = weightKg + deltaKg;
  return isSameWeight(sumKg, 0) ? 0 : clamp(sumKg, WEIGHT_KG_RANGE);
}

export function getIncrementKg(
  prescription: Pick<Prescription, 'incrementKg'>,
  settings: Pick<Settings, 'defaultIncrementKg'>,
): number {
  return prescription.incrementKg ?? settings.defaultIncrementKg;
}

/** Returns whether the exercise needs an external load and has none yet. */
export function isWeightUnset(weightKg: number, loadType: LoadType): boolean {
  return loadType === 'external' && weightKg === 0;
}

/** Returns the next session's weight: the highest load among `currentWeightKg` and `loggedSets`. */
export function calculateSlotWeightKg(
  currentWeightKg: number,
  loggedSets: SetValues[],
  loadType: LoadType,
): number {
  return loggedSets.reduce(
    (highestKg, { weightKg }) =>
      isHigherLoad(weightKg, highestKg, loadType) ? weightKg : highestKg,
    currentWeightKg,
  );
}

/** Returns whether `fromKg` to `toKg` is progress. An exercise's first weight is not. */
export function isWeightIncrease(fromKg: number, toKg: number, loadType: LoadType): boolean {
  return !isWeightUnset(fromKg, loadType) && isHigherLoad(toKg, fromKg, loadType);
}

/** Returns the default increment after a switch to `unit`. A custom increment is unchanged. */
export function getDefaultIncrementForUnit(
  settings: Pick<Settings, 'unit' | 'defaultIncrementKg'>,
  unit: Unit,
): number {
  const isStandard = isSameWeight(
    settings.defaultIncrementKg,
    STANDARD_INCREMENT_KG[settings.unit],
  );
  return isStandard ? STANDARD_INCREMENT_KG[unit] : settings.defaultIncrementKg;
}
