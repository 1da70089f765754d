import { buildSets, getActiveSession, getSlot } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import {
  addCustomExercise,
  completePushSession,
  EDGE_CASE_NAMES,
  getPushNames,
} from '@test/programBuilders';
import { countExerciseSets, readExercise, updateExercise } from '@/data/exercises';
import { sessions } from '@/data/schema';
import { createExerciseDraft } from '@/domain/customExercise';
import { formatExerciseName } from '@/i18n/formatText';
import { addAlternative } from '../program/alternativeOperations';
import { changeSlot } from '../program/changeSlot';
import { addSlot } from '../program/dayOperations';
import { startSession } from '../session/sessionLifecycle';
import { logSetEntry } from '../session/setOperations';
import { changeWeight } from '../session/weightOperations';
import { deleteCustomExercise } from './deleteCustomExercise';
import { saveCustomExercise } from './saveCustomExercise';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const getStoredPhotos = () => [...context.services.photoStore.base64ByFileName.values()];

const editExercise = (exercise, changes) =>
  saveCustomExercise(context, { ...createExerciseDraft(exercise), ...changes });

async function addExerciseWithHistory() {
  const exercise = await addCustomExercise(context);
  addSlot(context, 'push', exercise.id);
  completePushSession(context, exercise.id, buildSets(30, [10, 10]));
  return exercise;
}

describe('names', () => {
  it.each([...EDGE_CASE_NAMES, '💪'.repeat(80)])('stores %s unchanged', async (name) => {
    expect(await addCustomExercise(context, { name })).toMatchObject({ name });
  });

  it('collapses whitespace and control characters', async () => {
    const { name } = await addCustomExercise(context, { name: '\u0000 Sled \n\t Push ' });

    expect(name).toBe('Sled Push');
  });

  it.each([
    ['blank', ' \u200b '],
    ['tooLong', 'a'.repeat(81)],
    ['duplicate', 'bench-PRESS'],
  ])('rejects a name with the error "%s"', async (errorKind, name) => {
    await expect(addCustomExercise(context, { name })).rejects.toThrow(errorKind);
  });

  it('accepts the name of a deleted exercise', async () => {
    const { id, name } = await addCustomExercise(context);
    await deleteCustomExercise(context, id);

    expect(await addCustomExercise(context, { name })).toMatchObject({ name, deletedAt: null });
  });

  it('edits an exercise whose stored name equals that of a catalog entry', async () => {
    const { id } = await addCustomExercise(context);
    updateExercise(context.database, id, { name: 'Dip' });

    await editExercise(readExercise(context.database, id), { equipment: 'machine' });

    expect(readExercise(context.database, id).equipment).toBe('machine');
  });
});

describe('photos', () => {
  it('stores a relative file name', async () => {
    const { photoFileName } = await addCustomExercise(context, { newPhotoBase64: 'first' });

    expect(photoFileName).toMatch(/^[\da-f-]{36}\.jpg$/);
  });

  it('deletes a replaced photo', async () => {
    const exercise = await addCustomExercise(context, { newPhotoBase64: 'first' });

    await editExercise(exercise, { newPhotoBase64: 'second' });

    expect(getStoredPhotos()).toEqual(['second']);
  });

  it('keeps only the previous photo when the save fails', async () => {
    const exercise = await addCustomExercise(context, { newPhotoBase64: 'first' });

    await expect(editExercise(exercise, { name: '', newPhotoBase64: 'second' })).rejects.toThrow();

    expect(getStoredPhotos()).toEqual(['first']);
  });

  it('deletes the photo with its exercise', async () => {
    const { id } = await addCustomExercise(context, { newPhotoBase64: 'first' });

    await deleteCustomExercise(context, id);

    expect(getStoredPhotos()).toEqual([]);
  });
});

it('recalculates past volume when the load type changes', async () => {
  const exercise = await addExerciseWithHistory();

  await editExercise(exercise, { loadType: 'assisted' });

  expect(context.database.select().from(sessions).get().volumeKg).toBe(0);
});

it('keeps the weight of the pending sets through a load type change and a program edit', async () => {
  const exercise = await addCustomExercise(context);
  addSlot(context, 'push', exercise.id);
  startSession(context, 'push');
  const getRow = () => getActiveSession(context).exercises.at(-1);
  logSetEntry(context, getRow().id, 0, { reps: 8, weightKg: 40 });
  changeWeight(context, getRow().id, 30);

  await editExercise(exercise, { loadType: 'assisted' });
  changeSlot(context, getSlot(context).id, { sets: 4 });

  expect(getRow().weightKg).toBe(30);
});

describe('deletion', () => {
  it('keeps the logged sets and labels the name "(deleted)"', async () => {
    const { id } = await addExerciseWithHistory();

    await deleteCustomExercise(context, id);

    expect(countExerciseSets(context.database, id)).toBe(2);
    expect(formatExerciseName(readExercise(context.database, id))).toBe('Landmine Press (deleted)');
  });

  it('removes the exercise from slots and alternatives', async () => {
    const { id, name } = await addExerciseWithHistory();
    addAlternative(context, getSlot(context).id, id);

    await deleteCustomExercise(context, id);

    expect(getPushNames(context)).not.toContain(name);
    expect(getSlot(context).alternativeIds).not.toContain(id);
  });

  it('keeps a set of the active session and drops the pending ones', async () => {
    const { id } = await addExerciseWithHistory();
    startSession(context, 'push');
    logSetEntry(context, getActiveSession(context).exercises.at(-1).id, 0);

    await deleteCustomExercise(context, id);

    expect(getActiveSession(context).exercises.at(-1)).toMatchObject({
      exerciseId: id,
      sets: 1,
      workingSetCount: 1,
    });
  });

  it('rejects a catalog exercise', async () => {
    await expect(deleteCustomExercise(context, getSlot(context).exerciseId)).rejects.toThrow(
      'isCustom is false',
    );
  });
});
