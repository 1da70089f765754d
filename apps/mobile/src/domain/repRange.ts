import type { Prescription } from './model';

type RepRange = Pick<Prescription, 'repMin' | 'repMax'>;

/** Returns `range` with `repMin`, raising `repMax` to it when necessary. */
export function setRepMin(range: RepRange, repMin: number): RepRange {
  return { repMin, repMax: Math.max(range.repMax, repMin) };
}

/** Returns `range` with `repMax`, lowering `repMin` to it when necessary. */
export function setRepMax(range: RepRange, repMax: number): RepRange {
  return { repMin: Math.min(range.repMin, repMax), repMax };
}
