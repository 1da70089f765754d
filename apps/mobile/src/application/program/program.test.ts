import { createPushSessionContext } from '@test/activeSession';
import {
  addFinishedSession,
  configureSlot,
  getActiveSession,
  getSlot,
  logNextSet,
} from '@test/builders';
import { expectContiguousPositions } from '@test/commands/invariants';
import { PROGRAM_COMMANDS } from '@test/commands/programCommands';
import { createStepArbitrary, runSteps } from '@test/commands/steps';
import { listCustomExercises } from '@test/commands/targets';
import { createTestContext } from '@test/createTestContext';
import { buildStrongCsv } from '@test/fixtures/csvFixtures';
import { importCsv } from '@test/importCsv';
import { addCustomExercise, getPushNames } from '@test/programBuilders';
import fc from 'fast-check';
import { readExercise } from '@/data/exercises';
import { readProgramSlot, readProgramSlots } from '@/data/programSlots';
import { setEntries } from '@/data/schema';
import { undoImport } from '../csv/importOperations';
import { deleteCustomExercise } from '../exercises/deleteCustomExercise';
import { addAlternative, removeAlternative } from './alternativeOperations';
import { addSlot, removeSlot, resetDay, restoreSlot } from './dayOperations';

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

describe.each([
  ['it is deleted', (context, { id }) => deleteCustomExercise(context, id)],
  ['its import is undone', (context, { sourceFileId }) => undoImport(context, sourceFileId)],
])('undoing the removal of an exercise after %s', (_, deleteExercise) => {
  async function importExercise() {
    const context = await createTestContext();
    await importCsv(context, buildStrongCsv([{ exercise: 'Keg Toss' }]));
    return { context, exercise: listCustomExercises(context)[0] };
  }

  it('does not restore its slot', async () => {
    const { context, exercise } = await importExercise();
    addSlot(context, 'push', exercise.id);
    const slot = readProgramSlots(context.database, 'push').at(-1);
    removeSlot(context, slot.id);
    await deleteExercise(context, exercise);

    restoreSlot(context, slot);

    expect(getPushNames(context)).not.toContain(exercise.name);
  });

  it('does not restore it as an alternative', async () => {
    const { context, exercise } = await importExercise();
    await deleteExercise(context, exercise);

    addAlternative(context, getSlot(context).id, exercise.id, 0);

    expect(getSlot(context).alternativeIds).not.toContain(exercise.id);
  });
});

it('keeps positions contiguous and every logged set unchanged through any edits', async () => {
  const stepsArbitrary = fc.array(createStepArbitrary(PROGRAM_COMMANDS), {
    minLength: 12,
    maxLength: 24,
  });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createPushSessionContext();
    addFinishedSession(context);
    logNextSet(context);
    const readSetEntries = () => context.database.select().from(setEntries).all();
    const expectedSets = readSetEntries();

    await runSteps(context, PROGRAM_COMMANDS, steps, () => {
      expectContiguousPositions(readProgramSlots(context.database, 'push'));
      expectContiguousPositions(getActiveSession(context).exercises);
      expect(readSetEntries()).toEqual(expectedSets);
    });
  });

  await fc.assert(property, { numRuns: 10 });
});
