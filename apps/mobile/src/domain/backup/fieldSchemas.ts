import { z } from 'zod';
import type { Range } from '../limits';

/** The output of `toISOString` for a year outside 0000–9999. */
const EXPANDED_YEAR_PATTERN = /^[+-]\d{6}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const timestampSchema = z.codec(
  z.union([z.iso.datetime({ offset: true }), z.string().regex(EXPANDED_YEAR_PATTERN)]),
  z.date(),
  { decode: (text) => new Date(text), encode: (date) => date.toISOString() },
);

/** A single path segment, so a photo cannot be written outside the photo directory. */
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,100}\.jpg$/);

export function createIntegerSchema({ min, max }: Range) {
  return z.int().min(min).max(max);
}

export function createNumberSchema({ min, max }: Range) {
  return z.number().min(min).max(max);
}

/** Measures text as SQLite's `length()` does: in code points before the first NUL. */
export function createTextSchema({ min, max }: Range) {
  return z.string().regex(new RegExp(`^[^\\0]{${min},${max}}(?:\\0|$)`, 'u'));
}
