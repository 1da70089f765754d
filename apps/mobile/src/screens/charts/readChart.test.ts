import { addFinishedSession, BENCH_PRESS, buildSets, logNextSet } from '@test/builders';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { startSession } from '@/application/session/sessionLifecycle';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { updateExercise } from '@/data/exercises';
import { readChart, type ChartSelection } from './readChart';
import { readMuscleWeek } from './readMuscleWeek';

const TODAY = '2027-01-22';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function addSessionAt(localTime: string, options: Parameters<typeof addFinishedSession>[1] = {}) {
  addFinishedSession(context, { startedAt: new Date(localTime), ...options });
}

function readSelection(selection: Partial<ChartSelection> = {}) {
  return readChart(context.database, { tab: 'exercise', ...selection }, TODAY)!;
}

describe.each(['exercise', 'day'] as const)('the %s chart', (tab) => {
  it('includes the first date of the range from its local midnight', () => {
    addSessionAt('2026-10-21T23:30');
    addSessionAt('2026-10-22T00:30');

    expect(readSelection({ tab, range: '3M' }).points).toMatchObject([{ localDate: '2026-10-22' }]);
  });

  it('orders the sessions by date', () => {
    addSessionAt('2027-01-10T18:00');
    addSessionAt('2027-01-05T18:00');

    expect(readSelection({ tab }).points).toMatchObject([
      { localDate: '2027-01-05' },
      { localDate: '2027-01-10' },
    ]);
  });

  it('excludes the active session', () => {
    addFinishedSession(context);
    startSession(context, 'push');
    logNextSet(context);

    expect(readSelection({ tab }).points).toHaveLength(1);
  });

  it.each([
    ['2027-01-21T18:00', '3M'],
    ['2026-09-01T18:00', '6M'],
    ['2025-01-01T18:00', 'all'],
  ])('after a last session at %s defaults to the range %s', (localTime, expectedRange) => {
    addSessionAt(localTime);

    expect(readSelection({ tab }).range).toBe(expectedRange);
  });

  it('keeps a selected range that is empty', () => {
    addSessionAt('2026-09-01T18:00');

    expect(readSelection({ tab, range: '1M' })).toMatchObject({
      range: '1M',
      points: [],
      hasHistory: true,
    });
  });
});

describe('the choice of exercise and day', () => {
  const legsSets = { 'leg-press': buildSets(120, [10]), 'back-squat': buildSets(80, [8]) };

  it('defaults to the first exercise of the latest session', () => {
    addSessionAt('2027-01-20T18:00', { day: 'legs', sets: legsSets });
    addSessionAt('2027-01-19T18:00');

    expect(readSelection()).toMatchObject({ exercise: { slug: 'leg-press' } });
  });

  it('defaults to the day of the latest session', () => {
    addSessionAt('2027-01-20T18:00', { day: 'legs', sets: legsSets });
    addSessionAt('2027-01-19T18:00');

    expect(readSelection({ tab: 'day' })).toMatchObject({ day: 'legs' });
  });

  it('falls back to the default when the selected exercise no longer exists', () => {
    addFinishedSession(context);

    expect(readSelection({ exerciseId: 'missing' })).toMatchObject({
      exercise: { slug: BENCH_PRESS },
    });
  });

  it('offers a deleted exercise that has history', () => {
    const exerciseId = getCatalogExerciseId('push-up');
    addFinishedSession(context, { sets: { 'push-up': buildSets(0, [20]) } });
    updateExercise(context.database, exerciseId, { deletedAt: new Date() });

    expect(readSelection()).toMatchObject({ performedExerciseIds: [exerciseId] });
  });
});

it('plots no point for an exercise whose sets all have 0 reps', () => {
  addSessionAt('2027-01-19T18:00');
  addSessionAt('2027-01-20T18:00', { sets: { [BENCH_PRESS]: buildSets(140, [0]) } });

  expect(readSelection().points).toMatchObject([{ localDate: '2027-01-19' }]);
});

describe('readMuscleWeek', () => {
  const readWeek = (firstWeekday = 1) =>
    readMuscleWeek(context.database, { today: TODAY, firstWeekday });

  it('defaults to the week of the latest session', () => {
    addSessionAt('2026-12-30T18:00');

    expect(readWeek()).toMatchObject({ startDate: '2026-12-28', endDate: '2027-01-03' });
  });

  it.each([
    [1, 3],
    [0, 6],
  ])('with firstWeekday %i counts %i sets of a Sunday and a Monday', (firstWeekday, setCount) => {
    addSessionAt('2027-01-17T23:30');
    addSessionAt('2027-01-18T00:30');

    expect(readWeek(firstWeekday).setCount).toBe(setCount);
  });

  it('excludes warm-up sets', () => {
    const warmupSet = { weightKg: 40, reps: 10, isWarmup: true };
    addFinishedSession(context, { sets: { [BENCH_PRESS]: [warmupSet, ...buildSets(100, [5])] } });

    expect(readWeek().setCount).toBe(1);
  });

  it('excludes the active session', () => {
    startSession(context, 'push');
    logNextSet(context);

    expect(readWeek().setCount).toBe(0);
  });
});
