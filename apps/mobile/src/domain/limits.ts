/** An inclusive range. */
export type Range = { min: number; max: number };

export const WEIGHT_KG_RANGE: Range = { min: 0, max: 1000 };
export const INCREMENT_KG_RANGE: Range = { min: 0.1, max: 100 };
/** In the display unit. */
export const BAR_WEIGHT_RANGE: Range = { min: 0, max: 100 };
export const PLANNED_SETS_RANGE: Range = { min: 1, max: 10 };
export const PLANNED_REPS_RANGE: Range = { min: 1, max: 50 };
export const LOGGED_REPS_RANGE: Range = { min: 0, max: 999 };
export const REST_SEC_RANGE: Range = { min: 15, max: 600 };
export const DURATION_SEC_RANGE: Range = { min: 0, max: 3 * 60 * 60 };
export const NAME_LENGTH_RANGE: Range = { min: 1, max: 80 };
export const NOTE_LENGTH_RANGE: Range = { min: 0, max: 2000 };

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Counts code points, as SQLite's length constraints do, rather than UTF-16 code units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
