import fc from 'fast-check';
import * as limits from '@/domain/limits';
import { DAYS, REST_MODES, UNITS } from '@/domain/model';
import { convertToKg } from '@/domain/weight';

/** Mostly Push, so that program edits often concern the day of the active session. */
export const dayArbitrary = fc.oneof(fc.constant('push'), fc.constantFrom(...DAYS));
export const restModeArbitrary = fc.constantFrom(...REST_MODES);
export const repsArbitrary = fc.oneof(fc.nat(15), fc.integer(limits.LOGGED_REPS_RANGE));
export const incrementKgArbitrary = fc.double({ ...limits.INCREMENT_KG_RANGE, noNaN: true });

/** A limit of the range, or a value typed with two decimals in either unit. */
export const weightKgArbitrary = fc.oneof(
  fc.constantFrom(limits.WEIGHT_KG_RANGE.min, limits.WEIGHT_KG_RANGE.max),
  ...UNITS.map((unit) => fc.nat(100_000).map((hundredths) => convertToKg(hundredths / 100, unit))),
);

/** Like `fc.record`, but without null-prototype objects, which no screen creates. */
export function createRecordArbitrary(fields, constraints = {}) {
  return fc.record(fields, { ...constraints, noNullPrototype: true });
}

/** Generates an object with exactly one of `fields`, as a control that saves at once does. */
export function createFieldArbitrary(fields) {
  return fc.oneof(
    ...Object.entries(fields).map(([name, value]) => createRecordArbitrary({ [name]: value })),
  );
}

export const setValuesArbitrary = createRecordArbitrary({
  reps: repsArbitrary,
  weightKg: weightKgArbitrary,
});

export const prescriptionChangeArbitrary = fc.oneof(
  createRecordArbitrary({ sets: fc.integer(limits.PLANNED_SETS_RANGE) }),
  createFieldArbitrary({
    incrementKg: fc.option(incrementKgArbitrary),
    restMode: restModeArbitrary,
  }),
  fc
    .tuple(fc.integer(limits.PLANNED_REPS_RANGE), fc.integer(limits.PLANNED_REPS_RANGE))
    .map((reps) => ({ repMin: Math.min(...reps), repMax: Math.max(...reps) })),
);

// sql.js truncates a bound string at its first NUL.
export const textArbitrary = fc
  .string({ unit: 'binary', maxLength: limits.NAME_LENGTH_RANGE.max, size: 'max' })
  .filter((text) => !text.includes('\0'));

/** An index for `selectItem`. It is often small, so that steps often concern the same row. */
export const indexArbitrary = fc.oneof(fc.nat(2), fc.nat(999));

/** Returns the item at `index` modulo the length, or undefined when `items` is empty. */
export function selectItem(items, index) {
  return items[index % items.length];
}
