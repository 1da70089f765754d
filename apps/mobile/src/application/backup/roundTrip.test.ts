import { addExerciseWithPhoto, dumpStorage, restoreBackupText } from '@test/backupBuilders';
import { addFinishedSession } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { moveClock } from '@test/testTime';
import fc from 'fast-check';
import { CATALOG } from '@/data/catalog/catalog';
import { readProgramSlots } from '@/data/programSlots';
import { DAYS, SCHEDULES, UNITS } from '@/domain/model';
import { findNextSetChip } from '@/domain/setChips';
import { changeSettings } from '../changeSettings';
import { swapExercise } from '../program/swapExercise';
import { skipRest } from '../rest/restOperations';
import { discardSession, finishSession, startSession } from '../session/sessionLifecycle';
import { addPendingSet, logSetEntry, unlogSetEntry } from '../session/setOperations';
import { changeWeight } from '../session/weightOperations';
import { createBackup } from './writeBackup';

const weightKg = fc.double({ min: 0, max: 1000, noNaN: true });
const reps = fc.integer({ min: 0, max: 999 });
const createText = (minLength, maxLength) =>
  fc
    .string({ unit: 'binary', minLength, maxLength, size: 'max' })
    .filter((text) => !text.includes('\0'));

const operationInput = fc.record({
  day: fc.constantFrom(...DAYS),
  index: fc.nat(2),
  name: createText(1, 80),
  note: createText(0, 100),
  slug: fc.constantFrom(...CATALOG.map(({ slug }) => slug)),
  startedAt: fc.date({ min: new Date(1950, 0), max: new Date(2027, 0), noInvalidDate: true }),
  values: fc.record({ reps, weightKg }),
  sets: fc.array(fc.record({ reps, weightKg, isWarmup: fc.boolean() }), { minLength: 1 }),
  settings: fc.record({
    unit: fc.constantFrom(...UNITS),
    schedule: fc.constantFrom(...SCHEDULES),
    restPowerSec: fc.integer({ min: 15, max: 600 }),
    vibrate: fc.boolean(),
    platesKg: fc.array(weightKg),
  }),
});

const getActiveSession = (context) => context.store.getState().activeSession;
const getItem = (items, index) => items[index % items.length];
const getSlot = (context, { day, index }) =>
  getItem(readProgramSlots(context.database, day), index);

/** Returns an exercise of the active session, and starts a session first when none is active. */
function openExercise(context, { day, index }) {
  if (!getActiveSession(context)) startSession(context, day);
  return getItem(getActiveSession(context).exercises, index);
}

const OPERATIONS = {
  changeSettings: (context, { settings }) => changeSettings(context, settings),
  importSession: (context, { day, startedAt, slug, sets }) =>
    addFinishedSession(context, { day, startedAt, durationSec: null, sets: { [slug]: sets } }),
  async swapInCustomExercise(context, input) {
    const { id } = await addExerciseWithPhoto(context, { name: input.name, note: input.note });
    swapExercise(context, getSlot(context, input).id, id);
  },
  changeWeight: (context, input) =>
    changeWeight(context, openExercise(context, input).id, input.values.weightKg),
  logSet(context, input) {
    addPendingSet(context, openExercise(context, input).id);
    const exercise = openExercise(context, input);
    logSetEntry(context, exercise.id, findNextSetChip(exercise).setIndex, input.values);
  },
  unlogSet(context, input) {
    OPERATIONS.logSet(context, input);
    unlogSetEntry(context, openExercise(context, input).workingSets[0]);
  },
  finishSession(context, input) {
    OPERATIONS.logSet(context, input);
    finishSession(context, 'now');
  },
  discardSession(context, input) {
    OPERATIONS.logSet(context, input);
    discardSession(context);
  },
};

const operationSequence = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), operationInput),
  {
    maxLength: 20,
    size: 'max',
  },
);

it('restores any reachable state into a fresh install equal to the original', async () => {
  const property = fc.asyncProperty(operationSequence, async (operations) => {
    const [original, restored] = [await createTestContext(), await createTestContext()];
    for (const [name, input] of operations) {
      await OPERATIONS[name](original, input);
      moveClock(601.5);
    }

    const { text, exportedAt } = await createBackup(original);
    await restoreBackupText(restored, text);

    // A restore cancels the rest timer, and its backup becomes the last one.
    if (getActiveSession(original)) skipRest(original);
    changeSettings(original, { lastBackupAt: exportedAt });
    expect(dumpStorage(restored)).toEqual(dumpStorage(original));
  });
  await fc.assert(property, { numRuns: 15 });
});
