import {
  createPushSessionContext,
  DUMBBELL_PRESS,
  listSessionSlugs,
  MACHINE_PRESS,
  OVERHEAD_PRESS,
} from '@test/activeSession';
import {
  addFinishedSession,
  BENCH_PRESS,
  buildSets,
  getActiveExercise,
  getActiveSession,
  getSlot,
  logNextSet,
} from '@test/builders';
import { expectSessionToFollowSlots } from '@test/commands/invariants';
import { groupStoredSets } from '@test/commands/model';
import { SWAP_COMMANDS } from '@test/commands/sessionExerciseCommands';
import { SET_COMMANDS } from '@test/commands/setCommands';
import { createStepArbitrary, runSteps } from '@test/commands/steps';
import fc from 'fast-check';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { updateExercise } from '@/data/exercises';
import { readProgramSlot, readProgramSlots } from '@/data/programSlots';
import { hasPendingSets } from '@/domain/setChips';
import { changeSlot } from '../program/changeSlot';
import { finishSession, startSession } from './sessionLifecycle';
import {
  addExerciseForToday,
  changePrescriptionForToday,
  removeExerciseForToday,
  swapExerciseForToday,
} from './todayOnlyOperations';
import { stepWeight } from './weightOperations';

function swapForToday(context, fromSlug, toSlug) {
  swapExerciseForToday(
    context,
    getActiveExercise(context, fromSlug).id,
    getCatalogExerciseId(toSlug),
  );
}

const addForToday = (context, slug) => addExerciseForToday(context, getCatalogExerciseId(slug));
const removeForToday = (context, slug) =>
  removeExerciseForToday(context, getActiveExercise(context, slug).id);

describe('swap', () => {
  it('does not change the slot', async () => {
    const context = await createPushSessionContext();
    const expectedSlot = readProgramSlot(context.database, getSlot(context).id);

    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);
    changePrescriptionForToday(context, getActiveExercise(context, DUMBBELL_PRESS).id, { sets: 5 });
    logNextSet(context, { reps: 8, weightKg: 30 }, DUMBBELL_PRESS);
    finishSession(context, 'now');

    expect(readProgramSlot(context.database, expectedSlot.id)).toEqual(expectedSlot);
  });

  it('keeps the position, sets and reps, but not the weight', async () => {
    const context = await createPushSessionContext({ sets: 4, repMin: 6, repMax: 8 });

    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getActiveExercise(context, DUMBBELL_PRESS)).toMatchObject({
      position: 0,
      sets: 4,
      repMin: 6,
      repMax: 8,
      weightKg: 0,
    });
  });

  it('restores the session when swapped back after two logged sets', async () => {
    const context = await createPushSessionContext();
    logNextSet(context);
    logNextSet(context);
    const expectedSession = getActiveSession(context);
    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

    swapForToday(context, DUMBBELL_PRESS, BENCH_PRESS);

    expect(getActiveSession(context)).toEqual(expectedSession);
  });

  it('still applies a weight increase of the replaced exercise to its slot', async () => {
    const context = await createPushSessionContext();
    logNextSet(context);
    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

    stepWeight(context, getActiveExercise(context).id, 1);

    expect(getSlot(context).weightKg).toBe(102.5);
  });

  it('persists through a program edit', async () => {
    const context = await createPushSessionContext();
    logNextSet(context);
    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

    changeSlot(context, getSlot(context, OVERHEAD_PRESS).id, { sets: 4 });

    expect(listSessionSlugs(context).slice(0, 3)).toEqual([
      BENCH_PRESS,
      DUMBBELL_PRESS,
      OVERHEAD_PRESS,
    ]);
    expect(hasPendingSets(getActiveExercise(context))).toBe(false);
  });

  it('takes the weight of the last session over that of an earlier slot', async () => {
    const context = await createPushSessionContext();
    updateExercise(context.database, getCatalogExerciseId(DUMBBELL_PRESS), { lastWeightKg: 20 });
    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);
    logNextSet(context, { reps: 8, weightKg: 30 }, DUMBBELL_PRESS);
    finishSession(context, 'now');
    startSession(context, 'push');

    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getActiveExercise(context, DUMBBELL_PRESS).weightKg).toBe(30);
  });

  it.each([BENCH_PRESS, DUMBBELL_PRESS])(
    'rejects %s while it belongs to another slot',
    async (slug) => {
      const context = await createPushSessionContext();
      swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

      expect(() => swapForToday(context, OVERHEAD_PRESS, slug)).toThrow(/is already in/);
    },
  );

  it('keeps one row per slot and every logged set through any sequence of swaps', async () => {
    const commands = {
      ...SWAP_COMMANDS,
      logSetEntry: { ...SET_COMMANDS.logSetEntry, frequency: 3 },
    };
    const property = fc.asyncProperty(fc.array(createStepArbitrary(commands)), async (steps) => {
      const context = await createPushSessionContext();

      const model = await runSteps(context, commands, steps);

      const session = getActiveSession(context);
      expectSessionToFollowSlots(session, readProgramSlots(context.database, 'push'));
      expect(groupStoredSets([session])).toEqual(model.sets);
    });
    await fc.assert(property, { numRuns: 15 });
  });
});

describe('add', () => {
  it('appends the exercise with its known weight', async () => {
    const context = await createPushSessionContext();
    addFinishedSession(context, { sets: { [DUMBBELL_PRESS]: buildSets(32, [8]) } });

    addForToday(context, DUMBBELL_PRESS);

    expect(getActiveExercise(context, DUMBBELL_PRESS)).toMatchObject({
      position: 6,
      sets: 3,
      weightKg: 32,
    });
  });

  it('does not affect the next session', async () => {
    const context = await createPushSessionContext();
    addForToday(context, DUMBBELL_PRESS);
    logNextSet(context, undefined, DUMBBELL_PRESS);
    finishSession(context, 'now');

    startSession(context, 'push');

    expect(listSessionSlugs(context)).not.toContain(DUMBBELL_PRESS);
  });

  it('rejects an exercise of the day that is substituted', async () => {
    const context = await createPushSessionContext();
    swapForToday(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(() => addForToday(context, BENCH_PRESS)).toThrow(/is already in/);
  });

  it('keeps the index of an added exercise through a swap', async () => {
    const context = await createPushSessionContext();
    addForToday(context, DUMBBELL_PRESS);
    addForToday(context, 'push-up');

    swapForToday(context, DUMBBELL_PRESS, MACHINE_PRESS);

    expect(listSessionSlugs(context).slice(6)).toEqual([MACHINE_PRESS, 'push-up']);
  });
});

describe('remove', () => {
  it('deletes an added exercise without logged sets', async () => {
    const context = await createPushSessionContext();
    addForToday(context, DUMBBELL_PRESS);

    removeForToday(context, DUMBBELL_PRESS);

    expect(listSessionSlugs(context)).not.toContain(DUMBBELL_PRESS);
  });

  it('drops only the pending sets of an exercise with a logged set', async () => {
    const context = await createPushSessionContext();
    addForToday(context, DUMBBELL_PRESS);
    logNextSet(context, undefined, DUMBBELL_PRESS);

    removeForToday(context, DUMBBELL_PRESS);

    expect(getActiveExercise(context, DUMBBELL_PRESS)).toMatchObject({
      sets: 1,
      workingSetCount: 1,
    });
  });

  it('rejects an exercise that has a slot', async () => {
    const context = await createPushSessionContext();

    expect(() => removeForToday(context, BENCH_PRESS)).toThrow(/it has slotId/);
  });
});
