import {
  addFinishedSession,
  configureSlot,
  getActiveSession,
  getSlot,
  logNextSet,
} from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { addCustomExercise, getPushNames } from '@test/programBuilders';
import fc from 'fast-check';
import { CATALOG, getCatalogExerciseId } from '@/data/catalog/catalog';
import { readExercise } from '@/data/exercises';
import { readProgramSlot, readProgramSlots } from '@/data/programSlots';
import { setEntries } from '@/data/schema';
import { createIndices } from '@/domain/collections';
import { deleteCustomExercise } from '../exercises/deleteCustomExercise';
import { startSession } from '../session/sessionLifecycle';
import { addAlternative, removeAlternative } from './alternativeOperations';
import { addSlot, moveSlot, removeSlot, resetDay, restoreSlot } from './dayOperations';
import { swapExercise } from './swapExercise';

function removeBenchPress(context) {
  const slot = readProgramSlot(context.database, getSlot(context).id);
  removeSlot(context, slot.id);
  return slot;
}

describe('removing a slot', () => {
  it('keeps the weight for when the exercise is added again', async () => {
    const context = await createTestContext();
    configureSlot(context, { weightKg: 80 });
    const { exerciseId } = removeBenchPress(context);

    addSlot(context, 'push', exerciseId);

    expect(getSlot(context)).toMatchObject({ weightKg: 80, position: 5 });
  });

  it('is undone with its position, prescription and alternatives', async () => {
    const context = await createTestContext();
    configureSlot(context, { sets: 5, weightKg: 80 });
    const slot = removeBenchPress(context);

    restoreSlot(context, slot);

    expect(readProgramSlots(context.database, 'push')[0]).toMatchObject(slot);
  });

  it('is not undone after the exercise is deleted', async () => {
    const context = await createTestContext();
    const exercise = await addCustomExercise(context);
    addSlot(context, 'push', exercise.id);
    const slot = readProgramSlots(context.database, 'push').at(-1);
    removeSlot(context, slot.id);
    await deleteCustomExercise(context, exercise.id);

    restoreSlot(context, slot);

    expect(getPushNames(context)).not.toContain(exercise.name);
  });
});

describe('resetting a day', () => {
  it('restores the default prescription and keeps the weight', async () => {
    const context = await createTestContext();
    configureSlot(context, { sets: 5, weightKg: 80, incrementKg: 1.25 });

    resetDay(context, 'push');

    expect(getSlot(context)).toMatchObject({ sets: 3, weightKg: 80, incrementKg: 1.25 });
  });

  it('removes a custom exercise from the day without deleting it', async () => {
    const context = await createTestContext();
    const defaultNames = getPushNames(context);
    const { id } = await addCustomExercise(context);
    addSlot(context, 'push', id);

    resetDay(context, 'push');

    expect(getPushNames(context)).toEqual(defaultNames);
    expect(readExercise(context.database, id).deletedAt).toBeNull();
  });
});

describe('alternatives', () => {
  it('ignores the exercise of the slot and one that is already listed', async () => {
    const context = await createTestContext();
    const { id, exerciseId, alternativeIds } = getSlot(context);

    addAlternative(context, id, exerciseId);
    addAlternative(context, id, alternativeIds[0]);

    expect(getSlot(context).alternativeIds).toEqual(alternativeIds);
  });

  it('restores a removed alternative at its index', async () => {
    const context = await createTestContext();
    const { id, alternativeIds } = getSlot(context);
    removeAlternative(context, id, alternativeIds[0]);

    addAlternative(context, id, alternativeIds[0], 0);

    expect(getSlot(context).alternativeIds).toEqual(alternativeIds);
  });
});

describe('any sequence of edits', () => {
  // The pool is small, so that edits often concern an exercise that was removed or has history.
  const exerciseIds = CATALOG.slice(0, 9).map(({ slug }) => getCatalogExerciseId(slug));
  const editsArbitrary = fc.array(
    fc.record({
      kind: fc.constantFrom('add', 'remove', 'undo', 'reorder', 'swap', 'reset'),
      slotIndex: fc.nat(8),
      position: fc.nat(8),
      exerciseId: fc.constantFrom(...exerciseIds),
    }),
    { minLength: 12, maxLength: 24 },
  );

  function applyEdit(context, removedSlots, { kind, slotIndex, position, exerciseId }) {
    const slots = readProgramSlots(context.database, 'push');
    const slot = slots[slotIndex % slots.length];
    const isInDay = slots.some((daySlot) => daySlot.exerciseId === exerciseId);
    if (kind === 'add' && !isInDay) addSlot(context, 'push', exerciseId);
    if (kind === 'undo' && removedSlots.length > 0) restoreSlot(context, removedSlots.pop());
    if (kind === 'reorder' && slot) moveSlot(context, slot.id, position % slots.length);
    if (kind === 'swap' && slot && !isInDay) swapExercise(context, slot.id, exerciseId);
    if (kind === 'reset') resetDay(context, 'push');
    if (kind === 'remove' && slot) {
      removeSlot(context, slot.id);
      removedSlots.push(slot);
    }
  }

  const readSetEntries = ({ database }) => database.select().from(setEntries).all();
  const getPositions = (rows) => rows.map((row) => row.position);

  it('keeps positions contiguous and every logged set unchanged', async () => {
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const context = await createTestContext();
      addFinishedSession(context);
      startSession(context, 'push');
      logNextSet(context);
      const expectedSets = readSetEntries(context);
      const removedSlots = [];

      for (const edit of edits) {
        applyEdit(context, removedSlots, edit);

        for (const rows of [
          readProgramSlots(context.database, 'push'),
          getActiveSession(context).exercises,
        ])
          expect(getPositions(rows)).toEqual(createIndices(rows.length));
        expect(readSetEntries(context)).toEqual(expectedSets);
      }
    });

    await fc.assert(property, { numRuns: 15 });
  });
});
