import fc from 'fast-check';
import { createIndices } from '@/domain/collections';
import { addDays } from '@/domain/localDate';
import { buildChartLayout } from './chartLayout';
import { decimatePoints } from './decimatePoints';
import { buildTimeTicks } from './timeAxis';
import { calculateValueDomain } from './valueAxis';

const AXIS_WIDTH = 280;

describe('calculateValueDomain', () => {
  it.each([
    ['a spread', [60, 96.5], { min: 50, max: 100 }],
    ['equal values', [60, 60], { min: 58, max: 64 }],
    ['zeros', [0, 0], { min: 0, max: 3 }],
    ['a difference of one rep', [8, 9], { min: 7, max: 10 }],
  ])('puts round bounds around %s', (_, values, expectedDomain) => {
    expect(calculateValueDomain(values)).toEqual(expectedDomain);
  });

  it('contains every value', () => {
    const halfSteps = fc.nat(2_000_000).map((count) => count / 2);
    fc.assert(
      fc.property(fc.array(halfSteps, { minLength: 1 }), (values) => {
        const { min, max } = calculateValueDomain(values);

        expect(values.filter((value) => value < min || value > max)).toEqual([]);
      }),
    );
  });
});

describe('buildTimeTicks', () => {
  it.each([
    ['2027-01-22', '2027-01-22', 'dayMonth', ['2027-01-22']],
    ['2027-01-01', '2027-01-21', 'dayMonth', ['2027-01-01', '2027-01-08', '2027-01-15']],
    ['2026-10-23', '2027-01-22', 'shortMonth', ['2026-11-01', '2026-12-01', '2027-01-01']],
    ['2025-08-10', '2027-01-22', 'shortMonthYear', ['2026-01-01', '2026-07-01', '2027-01-01']],
    ['2012-03-05', '2027-01-22', 'year', ['2015-01-01', '2020-01-01', '2025-01-01']],
  ])('labels %s to %s in the style %s', (startDate, endDate, dateStyle, expectedDates) => {
    expect(buildTimeTicks(startDate, endDate, AXIS_WIDTH)).toEqual(
      expectedDates.map((date) => ({ date, dateStyle })),
    );
  });

  it('labels any period of up to 30 years', () => {
    fc.assert(
      fc.property(fc.nat(11_000), fc.integer({ min: 170, max: 400 }), (dayCount, axisWidth) => {
        const startDate = addDays('2027-01-22', -dayCount);

        expect(buildTimeTicks(startDate, '2027-01-22', axisWidth)).not.toEqual([]);
      }),
    );
  });
});

describe('decimatePoints', () => {
  const timesMs = createIndices(3000);
  const values = timesMs.map((index) => 100 + (index % 7));

  it('keeps every point of a short history', () => {
    expect(decimatePoints(timesMs.slice(0, 150), [values])).toHaveLength(150);
  });

  it('reduces 3,000 points to about 100', () => {
    expect(decimatePoints(timesMs, [values]).length).toBeLessThanOrEqual(100);
  });

  it('keeps the first and the last point', () => {
    expect(decimatePoints(timesMs, [values])).toEqual(expect.arrayContaining([0, 2999]));
  });

  it('keeps an outlier of each series at any index', () => {
    fc.assert(
      fc.property(fc.nat(2999), fc.nat(2999), (maxIndex, minIndex) => {
        const seriesValues = [values.with(maxIndex, 200), values.with(minIndex, 10)];

        expect(decimatePoints(timesMs, seriesValues)).toEqual(
          expect.arrayContaining([maxIndex, minIndex]),
        );
      }),
      { numRuns: 20 },
    );
  });
});

describe('buildChartLayout', () => {
  function calculateXCoordinates(...dates: string[]) {
    const points = dates.map((localDate, index) => ({ sessionId: String(index), localDate }));
    const series = { label: 'Top set', color: 'rust' as const, values: dates.map(() => 60) };
    return buildChartLayout(points, [{ series }], 338).drawnPoints.map((point) => point.x);
  }

  it('spaces the points in proportion to the days between them', () => {
    const [firstX, secondX, thirdX] = calculateXCoordinates(
      '2027-01-01',
      '2027-01-02',
      '2027-01-11',
    );

    expect((thirdX - secondX) / (secondX - firstX)).toBeCloseTo(9);
  });

  it('separates two sessions on one date', () => {
    const [firstX, secondX] = calculateXCoordinates('2027-01-01', '2027-01-01', '2027-01-05');

    expect(secondX).toBeGreaterThan(firstX);
  });
});
