import { createPushSessionContext, OVERHEAD_PRESS } from '@test/activeSession';
import {
  addFinishedSession,
  buildSets,
  getActiveExercise,
  getActiveSession,
  getSlot,
  logNextSet,
} from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { addExerciseHistory } from '@test/guidanceBuilders';
import { moveClock } from '@test/testTime';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { readExercise } from '@/data/exercises';
import { readSlotResults } from '@/data/recentResults';
import { findSessionDetail } from '@/data/sessionDetails';
import { findPreviousSession } from '@/data/sessions';
import { UNITS } from '@/domain/model';
import { isBarbellExercise } from '@/domain/plates';
import { convertFromKg, convertToKg } from '@/domain/weight';
import { dismissDeload } from '../program/dismissDeload';
import { logWarmupSet } from './logWarmupSet';
import { finishSession, replaceSession } from './sessionLifecycle';

function logWarmup(context, changes = {}) {
  const values = { setIndex: 0, weightKg: 40, reps: 10, ...changes };
  logWarmupSet(context, getActiveExercise(context).id, values);
}

describe('warm-up sets', () => {
  it.each(UNITS)('counts a 40 × 10 warm-up and 100 × 5 as a volume of 500 %s', async (unit) => {
    const context = await createPushSessionContext();

    logWarmup(context, { weightKg: convertToKg(40, unit) });
    logNextSet(context, { weightKg: convertToKg(100, unit), reps: 5 });

    expect(convertFromKg(getActiveSession(context).volumeKg, unit)).toBe(500);
  });

  it('starts no rest', async () => {
    const context = await createPushSessionContext();

    logWarmup(context);

    expect(getActiveSession(context).restEndsAt).toBeNull();
  });

  it('logs one set when the same index is logged twice', async () => {
    const context = await createPushSessionContext();

    logWarmup(context);
    logWarmup(context);

    expect(getActiveExercise(context).warmupSets).toHaveLength(1);
  });

  it('reindexes the logged sets at Finish', async () => {
    const context = await createPushSessionContext();
    const { id } = getActiveSession(context);
    logWarmup(context, { setIndex: 2 });
    logNextSet(context);

    finishSession(context, 'now');

    const { exercises } = findSessionDetail(context.database, id)!;
    expect(exercises[0]!.warmupSets).toMatchObject([{ setIndex: 0 }]);
  });
});

it.each([
  [0, false],
  [2, false],
  [3, true],
])('after %d of 3 sets, sets isLastPlanComplete to %s', async (setCount, expected) => {
  const context = await createPushSessionContext();
  addExerciseHistory(context, [buildSets(100, [12, 12, 12])]);
  logNextSet(context, undefined, OVERHEAD_PRESS);
  for (let index = 0; index < setCount; index++) logNextSet(context);
  moveClock(60);

  replaceSession(context, 'push', 'finish');

  expect(getActiveExercise(context).isLastPlanComplete).toBe(expected);
});

it('counts only later sessions toward a deload after a dismissal', async () => {
  const context = await createTestContext();
  addExerciseHistory(context, [buildSets(100, [7]), buildSets(100, [7])]);

  dismissDeload(context, getSlot(context).id);
  moveClock(2 * 24 * 60 * 60);
  addExerciseHistory(context, [buildSets(100, [6])]);

  expect(readSlotResults(context.database, getSlot(context).id)).toMatchObject([
    { workingSets: [{ reps: 6 }] },
  ]);
});

it('compares volume with the last session of the same day', async () => {
  const context = await createPushSessionContext();
  addExerciseHistory(context, [buildSets(50, [10]), buildSets(60, [10])]);
  addFinishedSession(context, { day: 'pull', startedAt: new Date(Date.now() - 7_200_000) });

  expect(findPreviousSession(context.database, getActiveSession(context).id)?.volumeKg).toBe(600);
});

it.each([
  ['barbell-row', true],
  ['t-bar-row', false],
  ['smith-squat', false],
])('classifies %s as a standard barbell lift: %s', async (slug, expected) => {
  const { database } = await createTestContext();

  expect(isBarbellExercise(readExercise(database, getCatalogExerciseId(slug)))).toBe(expected);
});
