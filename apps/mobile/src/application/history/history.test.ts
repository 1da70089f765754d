import {
  addFinishedSession,
  BENCH_PRESS,
  buildSets,
  getActiveExercise,
  getActiveSession,
  getSlot,
} from '@test/builders';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { readDayStatistics } from '@/data/dayStatistics';
import { findSessionDetail } from '@/data/sessionDetails';
import {
  findLatestSessionDate,
  readCalendarEntries,
  readSessionsOnDate,
} from '@/data/sessionsByDate';
import { readPreviousSets } from '@/data/setEntries';
import { discardSession, startSession } from '../session/sessionLifecycle';
import {
  correctSessionDate,
  correctSessionDay,
  correctSessionDuration,
  deleteFinishedSession,
} from './sessionCorrections';
import { addHistorySet, correctHistorySet, removeHistorySet } from './setCorrections';

const BENCH_PRESS_ID = getCatalogExerciseId(BENCH_PRESS);
const WARMUP_SET = { weightKg: 20, reps: 10, isWarmup: true };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Stores and returns a session, which must be the most recent one. */
function addLatestSession(options?: Parameters<typeof addFinishedSession>[1]) {
  addFinishedSession(context, options);
  return readSessionsOnDate(context.database, findLatestSessionDate(context.database)!).at(-1)!;
}

const readSession = (sessionId: string) => findSessionDetail(context.database, sessionId)!;
const readPreviousReps = () =>
  readPreviousSets(context.database, BENCH_PRESS_ID).map(({ reps }) => reps);

describe('calendar entries', () => {
  it('include the first and the last date of the month and no adjacent date', () => {
    for (const dayOfMonth of [0, 1, 31, 32])
      addFinishedSession(context, { startedAt: new Date(2026, 11, dayOfMonth, 12) });

    const entries = readCalendarEntries(context.database, '2026-12-01');

    expect(entries.map(({ localDate }) => localDate)).toEqual(['2026-12-01', '2026-12-31']);
  });

  it('exclude active and discarded sessions', () => {
    startSession(context, 'push');
    discardSession(context);
    startSession(context, 'pull');

    expect(readCalendarEntries(context.database, '2027-01-01')).toEqual([]);
  });
});

describe('sets', () => {
  it('recalculates the totals after a correction', () => {
    const { id, exercises } = addLatestSession();

    correctHistorySet(context, exercises[0]!.workingSets[0]!, { reps: 5, weightKg: 100 });

    expect(readSession(id)).toMatchObject({ volumeKg: 1460, exercises: [{ topSetWeightKg: 100 }] });
  });

  it('updates the previous sets of the active session', () => {
    const { exercises } = addLatestSession();
    startSession(context, 'push');

    correctHistorySet(context, exercises[0]!.workingSets[2]!, { reps: 7, weightKg: 60 });

    expect(getActiveExercise(context).previousSets.map(({ reps }) => reps)).toEqual([8, 8, 7]);
  });

  it('starts no rest timer and changes no slot', () => {
    const { id, exercises } = addLatestSession();
    startSession(context, 'push');
    const expectedSlot = getSlot(context);

    correctHistorySet(context, exercises[0]!.workingSets[0]!, { reps: 5, weightKg: 100 });
    addHistorySet(context, id, BENCH_PRESS_ID, { setIndex: 3, reps: 5, weightKg: 110 });

    expect(getSlot(context)).toEqual(expectedSlot);
    expect(getActiveSession(context).restEndsAt).toBeNull();
  });

  it('does not count a corrected warm-up set', () => {
    const { id, exercises } = addLatestSession({
      sets: { [BENCH_PRESS]: [WARMUP_SET, ...buildSets(60, [8])] },
    });

    correctHistorySet(context, exercises[0]!.warmupSets[0]!, { reps: 5, weightKg: 100 });

    expect(readSession(id)).toMatchObject({ workingSetCount: 1, volumeKg: 480 });
  });

  it('adds one set when the same setIndex is added twice', () => {
    const { id } = addLatestSession();
    const newSet = { setIndex: 3, reps: 5, weightKg: 60 };

    addHistorySet(context, id, BENCH_PRESS_ID, newSet);
    addHistorySet(context, id, BENCH_PRESS_ID, newSet);

    expect(readSession(id).workingSetCount).toBe(4);
  });

  it('appends an exercise that the session lacks', () => {
    const { id } = addLatestSession();

    addHistorySet(context, id, getCatalogExerciseId('overhead-press'), {
      setIndex: 0,
      reps: 10,
      weightKg: 40,
    });

    expect(readSession(id).exercises).toMatchObject([
      { exercise: { slug: BENCH_PRESS } },
      { exercise: { slug: 'overhead-press' }, isCounted: true, volumeKg: 400 },
    ]);
  });

  it('reindexes the sets that follow a removed set', () => {
    const { id, exercises } = addLatestSession({
      sets: { [BENCH_PRESS]: buildSets(60, [10, 9, 8]) },
    });

    removeHistorySet(context, exercises[0]!.workingSets[0]!);

    expect(readSession(id).exercises[0]!.workingSets).toMatchObject([
      { setIndex: 0, reps: 9 },
      { setIndex: 1, reps: 8 },
    ]);
  });

  it('takes previous reps from the earlier session after an exercise loses its last set', () => {
    addFinishedSession(context, { startedAt: new Date(2027, 0, 10) });
    const { exercises } = addLatestSession({
      sets: { [BENCH_PRESS]: buildSets(60, [5]), 'overhead-press': buildSets(40, [10]) },
    });

    removeHistorySet(context, exercises[0]!.workingSets[0]!);

    expect(readPreviousReps()).toEqual([8, 8, 8]);
  });

  it('refuses to remove the only working set, even beside a warm-up set', () => {
    const { exercises } = addLatestSession({
      sets: { [BENCH_PRESS]: [WARMUP_SET, ...buildSets(60, [8])] },
    });

    expect(() => removeHistorySet(context, exercises[0]!.workingSets[0]!)).toThrow('only set');
  });
});

describe('date', () => {
  it('keeps the time of day across a daylight saving transition', () => {
    const { id } = addLatestSession({
      startedAt: new Date(2026, 9, 28, 23, 40),
      durationSec: 2400,
    });

    correctSessionDate(context, id, '2026-10-20');

    expect(readSession(id)).toMatchObject({
      localDate: '2026-10-20',
      startedAt: new Date(2026, 9, 20, 23, 40),
      finishedAt: new Date(2026, 9, 21, 0, 20),
      exercises: [{ localDate: '2026-10-20' }],
    });
  });

  it('takes previous reps from the session that is now the most recent', () => {
    addFinishedSession(context, { startedAt: new Date(2027, 0, 10) });
    const { id } = addLatestSession({ sets: { [BENCH_PRESS]: buildSets(60, [5]) } });

    correctSessionDate(context, id, '2027-01-05');

    expect(readPreviousReps()).toEqual([8, 8, 8]);
  });

  it('ends a late session that is moved to today at the current time', () => {
    const { id } = addLatestSession({ startedAt: new Date(2027, 0, 21, 22) });

    correctSessionDate(context, id, '2027-01-22');

    expect(readSession(id).finishedAt).toEqual(new Date());
  });

  it('never starts a session before its new date', () => {
    const { id } = addLatestSession();
    jest.setSystemTime(new Date(2027, 0, 22, 0, 10));

    correctSessionDate(context, id, '2027-01-22');

    expect(readSession(id).startedAt).toEqual(new Date(2027, 0, 22));
  });

  it('refuses a future date', () => {
    const { id } = addLatestSession();

    expect(() => correctSessionDate(context, id, '2027-01-23')).toThrow('in the future');
  });
});

describe('session', () => {
  it('moves finishedAt with a corrected duration', () => {
    const { id } = addLatestSession({ startedAt: new Date(2027, 0, 21, 17), durationSec: null });

    correctSessionDuration(context, id, 2700);

    expect(readSession(id)).toMatchObject({
      durationSec: 2700,
      finishedAt: new Date(2027, 0, 21, 17, 45),
    });
  });

  it('counts toward the average of its corrected day', () => {
    const { id } = addLatestSession({ day: 'push', durationSec: 2700 });

    correctSessionDay(context, id, 'legs');

    expect(readDayStatistics(context.database, 'legs').averageDurationSec).toBe(2700);
  });

  it('leaves no previous reps after its deletion', () => {
    const { id } = addLatestSession();

    deleteFinishedSession(context, id);

    expect(readPreviousReps()).toEqual([]);
  });

  it('cannot be deleted while it is active', () => {
    startSession(context, 'push');

    expect(() => deleteFinishedSession(context, getActiveSession(context).id)).toThrow(
      'expected "finished"',
    );
  });
});
