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
  configureSlot,
  getActiveExercise,
  getSlot,
  logNextSet,
} from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { countSetChips, hasPendingSets } from '@/domain/setChips';
import { swapExerciseForToday } from '../session/todayOnlyOperations';
import { swapExercise } from './swapExercise';

function swapSlot(context, fromSlug, toSlug) {
  swapExercise(context, getSlot(context, fromSlug).id, getCatalogExerciseId(toSlug));
}

describe('the slot', () => {
  it('keeps its sets and reps, but not the weight or increment', async () => {
    const context = await createTestContext();
    configureSlot(context, { sets: 4, repMin: 6, repMax: 8, weightKg: 100, incrementKg: 5 });

    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getSlot(context, DUMBBELL_PRESS)).toMatchObject({
      sets: 4,
      repMin: 6,
      repMax: 8,
      weightKg: 0,
      incrementKg: null,
    });
  });

  it('lists the replaced exercise as an alternative', async () => {
    const context = await createTestContext();

    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getSlot(context, DUMBBELL_PRESS).alternativeIds).toEqual(
      [BENCH_PRESS, MACHINE_PRESS].map(getCatalogExerciseId),
    );
  });

  it('takes the last top set of an exercise that was never in a slot', async () => {
    const context = await createTestContext();
    addFinishedSession(context, { sets: { [DUMBBELL_PRESS]: buildSets(32, [8]) } });

    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getSlot(context, DUMBBELL_PRESS).weightKg).toBe(32);
  });

  it('restores the weight and increment when swapped back', async () => {
    const context = await createTestContext();
    configureSlot(context, { weightKg: 100, incrementKg: 5 });
    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    swapSlot(context, DUMBBELL_PRESS, BENCH_PRESS);

    expect(getSlot(context)).toMatchObject({ weightKg: 100, incrementKg: 5 });
  });

  it('rejects an exercise that is already in the day', async () => {
    const context = await createTestContext();

    expect(() => swapSlot(context, BENCH_PRESS, OVERHEAD_PRESS)).toThrow(/UNIQUE constraint/);
  });
});

describe('the active session', () => {
  it('replaces an exercise without logged sets at its index', async () => {
    const context = await createPushSessionContext();

    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(listSessionSlugs(context).slice(0, 2)).toEqual([DUMBBELL_PRESS, OVERHEAD_PRESS]);
  });

  it('leaves two logged sets with the replaced exercise', async () => {
    const context = await createPushSessionContext();
    logNextSet(context);
    logNextSet(context);
    const expectedSets = getActiveExercise(context).workingSets;

    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getActiveExercise(context).workingSets).toEqual(expectedSets);
    expect(hasPendingSets(getActiveExercise(context))).toBe(false);
    expect(getActiveExercise(context, DUMBBELL_PRESS)).toMatchObject({
      position: 1,
      workingSets: [],
    });
  });

  it('resumes after the logged sets when swapped back', async () => {
    const context = await createPushSessionContext();
    const expectedSlugs = listSessionSlugs(context);
    logNextSet(context);
    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    swapSlot(context, DUMBBELL_PRESS, BENCH_PRESS);

    expect(listSessionSlugs(context)).toEqual(expectedSlugs);
    expect(getActiveExercise(context).workingSets).toHaveLength(1);
    expect(countSetChips(getActiveExercise(context))).toBe(3);
  });
});

describe('a today-only substitute', () => {
  async function createSubstituteContext() {
    const context = await createPushSessionContext();
    swapExerciseForToday(
      context,
      getActiveExercise(context).id,
      getCatalogExerciseId(DUMBBELL_PRESS),
    );
    return context;
  }

  it.each([MACHINE_PRESS, BENCH_PRESS])('is replaced by a swap to %s', async (slug) => {
    const context = await createSubstituteContext();

    swapSlot(context, BENCH_PRESS, slug);

    expect(listSessionSlugs(context).slice(0, 2)).toEqual([slug, OVERHEAD_PRESS]);
  });

  it('joins the program with its session weight', async () => {
    const context = await createSubstituteContext();
    logNextSet(context, { reps: 8, weightKg: 30 }, DUMBBELL_PRESS);

    swapSlot(context, BENCH_PRESS, DUMBBELL_PRESS);

    expect(getSlot(context, DUMBBELL_PRESS).weightKg).toBe(30);
    expect(getActiveExercise(context, DUMBBELL_PRESS).isTodayOnly).toBe(false);
  });
});
