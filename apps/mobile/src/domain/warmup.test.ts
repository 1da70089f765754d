import { DEFAULT_SETTINGS } from './defaults';
import { getBarbell } from './plates';
import { buildWarmupSets } from './warmup';
import { convertFromKg, convertToKg } from './weight';

function describeSets(sets, unit) {
  return sets.map(({ weightKg, reps }) => `${convertFromKg(weightKg, unit)} × ${reps}`);
}

it.each([
  [100, 'kg', ['40 × 10', '60 × 5', '80 × 3']],
  [72.5, 'kg', ['30 × 10', '42.5 × 5', '57.5 × 3']],
  [30, 'kg', ['20 × 10', '25 × 3']],
  [20, 'kg', []],
  [225, 'lb', ['90 × 10', '135 × 5', '180 × 3']],
  [45, 'lb', []],
] as const)('ramps a barbell to %d %s with %j', (weight, unit, expectedSets) => {
  const barbell = getBarbell({ ...DEFAULT_SETTINGS, unit });
  const sets = buildWarmupSets(convertToKg(weight, unit), { barbell });
  expect(describeSets(sets, unit)).toEqual(expectedSets);
});

it.each([
  [24, 'kg', 2, ['10 × 10', '14 × 5', '20 × 3']],
  [50, 'lb', 5, ['20 × 10', '30 × 5', '40 × 3']],
  [2.5, 'kg', 2.5, []],
  [0, 'kg', 2.5, []],
] as const)('ramps to %d %s in multiples of %d', (weight, unit, increment, expectedSets) => {
  const incrementKg = convertToKg(increment, unit);
  const sets = buildWarmupSets(convertToKg(weight, unit), { incrementKg });
  expect(describeSets(sets, unit)).toEqual(expectedSets);
});
