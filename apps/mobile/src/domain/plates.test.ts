import fc from 'fast-check';
import { sumBy } from './collections';
import { DEFAULT_SETTINGS } from './defaults';
import { UNITS } from './model';
import {
  calculatePlatesPerSide,
  findNearestLoad,
  getBarbell,
  isExactLoad,
  PLATE_SIZES,
  stackPlates,
} from './plates';
import { convertFromKg, convertToKg } from './weight';

function loadBar(weight, unit, changes = {}) {
  const barbell = { ...getBarbell({ ...DEFAULT_SETTINGS, unit }), ...changes };
  return calculatePlatesPerSide(convertToKg(weight, unit), barbell);
}

it.each([
  [102.5, 'kg', [25, 15, 1.25]],
  [72.5, 'kg', [25, 1.25]],
  [225, 'lb', [45, 45]],
  [190, 'lb', [45, 25, 2.5]],
])('loads %d %s as %j', (weight, unit, expectedPlates) => {
  expect(loadBar(weight, unit)?.plates).toEqual(expectedPlates);
});

it.each([
  [80, 'kg', [20, 15], [15, 15]],
  [185, 'lb', [45, 35], [35, 35]],
])('loads %d %s from only %j without the heaviest plate', (weight, unit, plateSizes, expected) => {
  expect(loadBar(weight, unit, { plateSizes })?.plates).toEqual(expected);
});

it.each([
  [101, 'kg', 100],
  [102, 'kg', 102.5],
  [138, 'lb', 140],
  [137.5, 'lb', 135],
] as const)('replaces the unloadable %d %s with %d', (weight, unit, expectedWeight) => {
  expect(convertFromKg(loadBar(weight, unit)!.loadedWeightKg, unit)).toBe(expectedWeight);
});

it.each([
  [20, 'kg'],
  [15, 'kg'],
  [45, 'lb'],
  [0, 'lb'],
])('has no load for %d %s, which is at or below the bar', (weight, unit) => {
  expect(loadBar(weight, unit)).toBeNull();
});

it('treats an imported weight that is displayed as 135 lb as loadable', () => {
  expect(isExactLoad(loadBar(134.92, 'lb')!, 61.2, 'lb')).toBe(true);
});

it('ignores plate sizes that are not positive', () => {
  expect(loadBar(60, 'kg', { plateSizes: [0, -5, 10] })?.plates).toEqual([10, 10]);
});

it('stacks only the sizes that exceed the repeat count', () => {
  expect(stackPlates([25, 25, 25, 5, 5], 2)).toEqual([
    { size: 25, count: 3 },
    { size: 5, count: 1 },
    { size: 5, count: 1 },
  ]);
});

describe.each(UNITS)('for any bar and plates in %s', (unit) => {
  const anyBarbell = fc.record({
    unit: fc.constant(unit),
    barWeight: fc.integer({ min: 0, max: 200 }).map((quarters) => quarters / 4),
    plateSizes: fc.shuffledSubarray(PLATE_SIZES[unit], { minLength: 1 }),
  });
  const anyWeightKg = fc.double({ min: 0, max: 300, noNaN: true });
  const anyIndices = fc.array(fc.nat(), { maxLength: 6 });
  const sumLoad = ({ barWeight }, plates) => barWeight + 2 * sumBy(plates, Number);
  const pickPlates = ({ plateSizes }, indices) =>
    indices.map((index) => plateSizes[index % plateSizes.length]);

  it('sums the plates and the bar to the weight shown as loaded', () => {
    const property = fc.property(anyBarbell, anyWeightKg, (barbell, weightKg) => {
      const { plates, loadedWeightKg } = findNearestLoad(weightKg, barbell);
      expect(sumLoad(barbell, plates)).toBe(convertFromKg(loadedWeightKg, unit));
    });
    fc.assert(property);
  });

  it('uses only available plates, heaviest first', () => {
    const property = fc.property(anyBarbell, anyWeightKg, (barbell, weightKg) => {
      const { plates } = findNearestLoad(weightKg, barbell);
      const availablePlates = plates.filter((plate) => barbell.plateSizes.includes(plate));
      expect(plates).toEqual(availablePlates.sort((first, second) => second - first));
    });
    fc.assert(property);
  });

  it('loads every loadable weight exactly', () => {
    const property = fc.property(anyBarbell, anyIndices, (barbell, indices) => {
      const weight = sumLoad(barbell, pickPlates(barbell, indices));
      const { plates } = findNearestLoad(convertToKg(weight, unit), barbell);
      expect(sumLoad(barbell, plates)).toBe(weight);
    });
    fc.assert(property);
  });
});
