import { calculateExerciseTotals, calculateVolumeChangePercent } from './totals';

const SETS = [
  { weightKg: 100, reps: 3 },
  { weightKg: 95, reps: 10 },
];

it('takes the top set and the best estimated 1RM from different sets', () => {
  expect(calculateExerciseTotals(SETS, 'external')).toMatchObject({
    topSetWeightKg: 100,
    bestOneRepMaxKg: expect.closeTo(126.67),
  });
});

it('never makes a set of 0 reps the top set', () => {
  expect(
    calculateExerciseTotals([...SETS, { weightKg: 120, reps: 0 }], 'external').topSetWeightKg,
  ).toBe(100);
});

it('makes the least assistance the top set', () => {
  expect(calculateExerciseTotals(SETS, 'assisted').topSetWeightKg).toBe(95);
});

it('counts no volume for assistance', () => {
  expect(calculateExerciseTotals(SETS, 'assisted').volumeKg).toBe(0);
});

it.each([
  [6240, 6000, 4],
  [5400, 6000, -10],
  [500, 0, null],
])(
  'calculates a volume of %d after %d as a change of %s percent',
  (volumeKg, previousKg, expected) => {
    expect(calculateVolumeChangePercent(volumeKg, previousKg)).toBe(expected);
  },
);
