import { calculateMean, findBestSetPoint } from './chartPoints';

function buildPoints(...topSets: [weightKg: number, reps: number][]) {
  return topSets.map(([weightKg, reps], index) => ({
    sessionId: String(index),
    localDate: '2027-01-22',
    topSet: { weightKg, reps },
    bestOneRepMaxKg: null,
    bestReps: reps,
  }));
}

describe('findBestSetPoint', () => {
  it('takes the most reps at the highest weight', () => {
    const points = buildPoints([100, 3], [100, 5], [95, 10]);

    expect(findBestSetPoint(points, 'external')).toBe(points[1]);
  });

  it('takes the least assistance', () => {
    const points = buildPoints([30, 12], [20, 6], [25, 8]);

    expect(findBestSetPoint(points, 'assisted')).toBe(points[1]);
  });

  it('takes the first of equal sets', () => {
    const points = buildPoints([100, 5], [100, 5]);

    expect(findBestSetPoint(points, 'external')).toBe(points[0]);
  });
});

describe('calculateMean', () => {
  it('ignores null values', () => {
    expect(calculateMean([40, null, 60])).toBe(50);
  });

  it('returns null when every value is null', () => {
    expect(calculateMean([null])).toBeNull();
  });
});
