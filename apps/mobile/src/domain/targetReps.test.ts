import fc from 'fast-check';
import { calculateTargetReps } from './targetReps';

const buildSet = (reps, weightKg = 60) => ({ reps, weightKg });

const INPUT = {
  setIndex: 1,
  repMin: 8,
  repMax: 12,
  weightKg: 60,
  loadType: 'external',
  previousSets: [buildSet(11), buildSet(10)],
  precedingSet: buildSet(12),
};

it.each([
  ['repeats the previous reps of the same set', {}, 10],
  ['uses the last previous set for an additional set', { setIndex: 4 }, 10],
  ['raises previous reps to repMin', { previousSets: [buildSet(5)] }, 8],
  ['does not exceed the preceding set', { precedingSet: buildSet(6) }, 6],
  [
    'exceeds the preceding set after the weight is lowered',
    { weightKg: 50, precedingSet: buildSet(6) },
    10,
  ],
  [
    'starts at repMin without history',
    { setIndex: 0, previousSets: [], precedingSet: undefined },
    8,
  ],
  [
    'starts at repMin with a heavier weight',
    { setIndex: 0, weightKg: 62.5, precedingSet: undefined },
    8,
  ],
  [
    'follows the preceding set with a heavier weight',
    { weightKg: 62.5, precedingSet: buildSet(11, 62.5) },
    11,
  ],
  [
    'treats less assistance as a heavier weight',
    { setIndex: 0, loadType: 'assisted', weightKg: 55, precedingSet: undefined },
    8,
  ],
])('%s', (_, changes, expectedReps) => {
  expect(calculateTargetReps({ ...INPUT, ...changes })).toBe(expectedReps);
});

it('is always between 1 and repMax', () => {
  const setArbitrary = fc.record({ reps: fc.nat(999), weightKg: fc.nat(120) });
  fc.assert(
    fc.property(fc.array(setArbitrary), setArbitrary, (previousSets, precedingSet) => {
      const reps = calculateTargetReps({ ...INPUT, previousSets, precedingSet });
      expect(reps).toBeGreaterThanOrEqual(1);
      expect(reps).toBeLessThanOrEqual(INPUT.repMax);
    }),
  );
});
