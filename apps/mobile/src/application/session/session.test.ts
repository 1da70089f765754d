import {
  addFinishedSession,
  BENCH_PRESS,
  buildSets,
  configureSlot,
  getActiveExercise,
  getActiveSession,
  getSlot,
  logNextSet,
} from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { moveClock } from '@test/testTime';
import { readKnownWeight } from '@/data/knownWeights';
import { findSessionDetail } from '@/data/sessionDetails';
import { countSetChips, findLastLoggedSet } from '@/domain/setChips';
import { convertFromKg, convertToKg } from '@/domain/weight';
import { changeSettings } from '../changeSettings';
import { createAppContext } from '../createAppContext';
import { swapExercise } from '../program/swapExercise';
import { discardSession, finishSession, replaceSession, startSession } from './sessionLifecycle';
import { addPendingSet, correctSetEntry, logSetEntry, removePendingSet } from './setOperations';
import { swapExerciseForToday } from './todayOnlyOperations';
import { changeWeight, stepWeight } from './weightOperations';

async function startPush(weightKg = 100) {
  const context = await createTestContext();
  configureSlot(context, { weightKg });
  startSession(context, 'push');
  return { context, benchPressId: getActiveExercise(context).id };
}

function finishAndRead(context, finishTime = 'now') {
  const { id } = getActiveSession(context);
  finishSession(context, finishTime);
  return findSessionDetail(context.database, id);
}

describe('lifecycle', () => {
  it('rejects a second active session in the database', async () => {
    const { context } = await startPush();

    expect(() => startSession(context, 'pull')).toThrow(/UNIQUE constraint failed: sessions.state/);
  });

  it('refuses to finish without a working set', async () => {
    const { context } = await startPush();

    expect(() => finishSession(context, 'now')).toThrow(/has no working set/);
  });

  it('stores at most 3 h', async () => {
    const { context } = await startPush();
    logNextSet(context);
    moveClock(14 * 60 * 60);

    expect(finishAndRead(context).durationSec).toBe(3 * 60 * 60);
  });

  it('stores 0 s when the clock moved backwards', async () => {
    const { context } = await startPush();
    logNextSet(context);
    moveClock(-600);

    expect(finishAndRead(context).durationSec).toBe(0);
  });

  it('assigns a session from 23:40 to 00:20 to the date on which it started', async () => {
    jest.setSystemTime(new Date(2027, 0, 22, 23, 40));
    const { context } = await startPush();
    logNextSet(context);
    moveClock(40 * 60);

    expect(finishAndRead(context)).toMatchObject({ localDate: '2027-01-22', durationSec: 2400 });
  });

  it('restarts the session at a first set over 90 minutes after opening', async () => {
    const { context } = await startPush();
    moveClock(12 * 60 * 60);

    logNextSet(context);

    expect(getActiveSession(context)).toMatchObject({
      startedAt: new Date(),
      localDate: '2027-01-23',
    });
  });

  it('ends a replaced session at its last set', async () => {
    const { context } = await startPush();
    const { id } = getActiveSession(context);
    moveClock(600);
    logNextSet(context);
    moveClock(1800);

    replaceSession(context, 'pull', 'finish');

    expect(findSessionDetail(context.database, id)).toMatchObject({
      state: 'finished',
      durationSec: 600,
    });
  });

  it('renumbers the logged sets at Finish when an earlier set was skipped', async () => {
    const { context, benchPressId } = await startPush();
    logSetEntry(context, benchPressId, 2);

    expect(finishAndRead(context).exercises[0].workingSets).toMatchObject([{ setIndex: 0 }]);
  });

  it('stores the volume of the logged sets', async () => {
    const { context } = await startPush();
    logNextSet(context, { reps: 5, weightKg: 100 });
    logNextSet(context, { reps: 10, weightKg: 80 });

    expect(finishAndRead(context)).toMatchObject({ workingSetCount: 2, volumeKg: 1300 });
  });
});

describe('previous sets', () => {
  it('ignores a discarded session', async () => {
    const { context } = await startPush();
    logNextSet(context);
    discardSession(context);

    startSession(context, 'push');

    expect(getActiveExercise(context).previousSets).toEqual([]);
  });

  it('skips a finished session in which the exercise has no set', async () => {
    const { context } = await startPush();
    addFinishedSession(context, { sets: { [BENCH_PRESS]: buildSets(60, [9]) } });
    logNextSet(context, undefined, 'overhead-press');
    finishSession(context, 'now');

    startSession(context, 'push');

    expect(getActiveExercise(context).previousSets).toEqual([{ reps: 9, weightKg: 60 }]);
  });
});

describe('sets', () => {
  it('logs a set index once', async () => {
    const { context, benchPressId } = await startPush();

    logSetEntry(context, benchPressId, 0);
    logSetEntry(context, benchPressId, 0);

    expect(getActiveSession(context).workingSetCount).toBe(1);
  });

  it('adds a set without changing the slot', async () => {
    const { context, benchPressId } = await startPush();

    addPendingSet(context, benchPressId);

    expect([countSetChips(getActiveExercise(context)), getSlot(context).sets]).toEqual([4, 3]);
  });

  it('removes an added set', async () => {
    const { context, benchPressId } = await startPush();
    addPendingSet(context, benchPressId);

    removePendingSet(context, benchPressId);

    expect(countSetChips(getActiveExercise(context))).toBe(3);
  });

  it('changes nothing when any one statement of logging a set throws', async () => {
    const { context } = await startPush();
    const { connection } = context.services;
    let statementCount = 0;
    connection.onExecute = () => statementCount++;
    logNextSet(context);
    const expectedSession = getActiveSession(context);

    for (let failingIndex = statementCount - 1; failingIndex >= 0; failingIndex--) {
      let index = 0;
      connection.onExecute = () => {
        if (index++ === failingIndex) throw new Error('disk I/O error');
      };
      expect(() => logNextSet(context)).toThrow(Error);
      expect(getActiveSession(context)).toBe(expectedSession);
    }
    connection.onExecute = undefined;
    expect(getActiveSession(await createAppContext(context.services))).toEqual(expectedSession);
  });
});

describe('weights', () => {
  it('reaches 235 lb from 135 lb in twenty increments', async () => {
    const { context, benchPressId } = await startPush(convertToKg(135, 'lb'));
    changeSettings(context, { unit: 'lb' });

    for (let index = 0; index < 20; index++) stepWeight(context, benchPressId, 1);

    expect(convertFromKg(getSlot(context).weightKg, 'lb')).toBe(235);
  });

  it.each([
    [1, -1, 0],
    [999, 1, 1000],
  ])('stops a step from %d kg with sign %d at %d kg', async (weightKg, sign, expectedKg) => {
    const { context, benchPressId } = await startPush(weightKg);

    stepWeight(context, benchPressId, sign);

    expect(getSlot(context).weightKg).toBe(expectedKg);
  });

  it('keeps the slot at 100 after sets at 100, 100 and 80', async () => {
    const { context, benchPressId } = await startPush();
    logNextSet(context);
    logNextSet(context);

    changeWeight(context, benchPressId, 80);
    logNextSet(context);

    expect(getActiveExercise(context).workingSets.map((set) => set.weightKg)).toEqual([
      100, 100, 80,
    ]);
    expect(getSlot(context).weightKg).toBe(100);
  });

  it('lowers the slot again when a mistyped set is corrected', async () => {
    const { context } = await startPush();
    logNextSet(context, { reps: 8, weightKg: 1000 });

    correctSetEntry(context, getActiveExercise(context).workingSets[0], { weightKg: 100 });

    expect(getSlot(context).weightKg).toBe(100);
  });

  it('uses the weight of a first set for the next sets when the exercise had none', async () => {
    const { context } = await startPush(0);

    logNextSet(context, { reps: 8, weightKg: 50 });

    expect(getActiveExercise(context).weightKg).toBe(50);
  });

  it('follows the correction of the set that gave the exercise its first weight', async () => {
    const { context } = await startPush(0);
    logNextSet(context, { reps: 8, weightKg: 600 });

    correctSetEntry(context, getActiveExercise(context).workingSets[0], { weightKg: 60 });

    expect([getActiveExercise(context).weightKg, getSlot(context).weightKg]).toEqual([60, 60]);
  });
});

describe('weights after Discard', () => {
  const MISTYPED_SET = { reps: 8, weightKg: 600 };

  it.each([60, 0])('returns a slot that only a set raised to %d kg', async (weightKg) => {
    const { context } = await startPush(weightKg);
    logNextSet(context, MISTYPED_SET);

    discardSession(context);

    expect(getSlot(context).weightKg).toBe(weightKg);
  });

  it('keeps a weight step', async () => {
    const { context, benchPressId } = await startPush(60);
    stepWeight(context, benchPressId, 1);
    logNextSet(context, MISTYPED_SET);

    discardSession(context);

    expect(getSlot(context).weightKg).toBe(62.5);
  });

  it('keeps the starting weight after sets at 100 and 80', async () => {
    const { context, benchPressId } = await startPush(100);
    logNextSet(context);
    changeWeight(context, benchPressId, 80);
    logNextSet(context);

    discardSession(context);

    expect(getSlot(context).weightKg).toBe(100);
  });

  it('reverts the slot of an exercise that was swapped out for today', async () => {
    const { context, benchPressId } = await startPush(60);
    logNextSet(context, MISTYPED_SET);
    swapExerciseForToday(context, benchPressId, getSlot(context).alternativeIds[0]);

    discardSession(context);

    expect(getSlot(context).weightKg).toBe(60);
  });

  it('reverts the known weight of an exercise that left its slot', async () => {
    const { context } = await startPush(60);
    const { id, exerciseId, alternativeIds } = getSlot(context);
    logNextSet(context, MISTYPED_SET);
    swapExercise(context, id, alternativeIds[0]);

    discardSession(context);

    expect(readKnownWeight(context.database, exerciseId).weightKg).toBe(60);
  });
});

it('treats a set that is logged after the clock moved back as the last one', async () => {
  const { context } = await startPush();
  logNextSet(context);
  moveClock(-3600);

  logNextSet(context);

  expect(findLastLoggedSet(getActiveSession(context)).setIndex).toBe(1);
});
