import { createPushSessionContext } from '@test/activeSession';
import { getActiveExercise, getActiveSession, getSlot, logNextSet } from '@test/builders';
import { buildSetChips, countSetChips } from '@/domain/setChips';
import { addPendingSet } from '../session/setOperations';
import { changeWeight } from '../session/weightOperations';
import { changeSlot } from './changeSlot';

const changeBenchPress = (context, changes) => changeSlot(context, getSlot(context).id, changes);

it('applies a slot edit to the pending sets only', async () => {
  const context = await createPushSessionContext();
  logNextSet(context, { reps: 10, weightKg: 100 });

  changeBenchPress(context, { sets: 2, repMin: 3, repMax: 5, weightKg: 110 });

  expect(buildSetChips(getActiveExercise(context))).toMatchObject([
    { reps: 10, weightKg: 100 },
    { reps: 5, weightKg: 110, entry: null },
  ]);
});

it('keeps logged sets beyond a reduced set count', async () => {
  const context = await createPushSessionContext();
  logNextSet(context);
  logNextSet(context);

  changeBenchPress(context, { sets: 1 });

  expect(countSetChips(getActiveExercise(context))).toBe(2);
});

it('does not lower the slot weight below the heaviest logged set', async () => {
  const context = await createPushSessionContext();
  logNextSet(context);

  changeBenchPress(context, { weightKg: 80 });

  expect(getActiveExercise(context).weightKg).toBe(80);
  expect(getSlot(context).weightKg).toBe(100);
});

it('keeps a lowered session weight through an unrelated edit', async () => {
  const context = await createPushSessionContext();
  logNextSet(context);
  changeWeight(context, getActiveExercise(context).id, 80);

  changeBenchPress(context, { restMode: 'power' });

  expect(getActiveExercise(context)).toMatchObject({ weightKg: 80, restMode: 'power' });
});

it.each([
  [4, { repMax: 10 }],
  [5, { sets: 5 }],
])('shows %i chips after one added set and the edit %j', async (expectedCount, changes) => {
  const context = await createPushSessionContext();
  addPendingSet(context, getActiveExercise(context).id);

  changeBenchPress(context, changes);

  expect(countSetChips(getActiveExercise(context))).toBe(expectedCount);
});

it('ignores an edit of another day', async () => {
  const context = await createPushSessionContext();
  const expectedSession = getActiveSession(context);

  changeSlot(context, getSlot(context, 'back-squat').id, { sets: 5 });

  expect(getActiveSession(context)).toEqual(expectedSession);
});
