// Random sequences of the app's operations, for properties over every reachable state.
import fc from 'fast-check';
import { changeSettings } from '@/application/changeSettings';
import { undoImport } from '@/application/csv/importOperations';
import { deleteCustomExercise } from '@/application/exercises/deleteCustomExercise';
import {
  correctSessionDate,
  deleteFinishedSession,
} from '@/application/history/sessionCorrections';
import { addHistorySet } from '@/application/history/setCorrections';
import { addAlternative } from '@/application/program/alternativeOperations';
import { changeSlot } from '@/application/program/changeSlot';
import { addSlot, moveSlot, removeSlot, resetDay } from '@/application/program/dayOperations';
import { swapExercise } from '@/application/program/swapExercise';
import {
  discardSession,
  finishSession,
  startSession,
} from '@/application/session/sessionLifecycle';
import { addPendingSet, logSetEntry, unlogSetEntry } from '@/application/session/setOperations';
import {
  addExerciseForToday,
  swapExerciseForToday,
} from '@/application/session/todayOnlyOperations';
import { changeWeight } from '@/application/session/weightOperations';
import { CATALOG, getCatalogExerciseId } from '@/data/catalog/catalog';
import { readProgramSlots } from '@/data/programSlots';
import { getLocalDate } from '@/domain/localDate';
import { DAYS, LOAD_TYPES, SCHEDULES, UNITS } from '@/domain/model';
import { findNextSetChip } from '@/domain/setChips';
import { addExerciseWithPhoto } from './backupBuilders';
import { addFinishedSession, getActiveSession } from './builders';
import { buildStrongCsv } from './fixtures/csvFixtures';
import { importCsv } from './importCsv';
import { moveClock } from './testTime';

const SECONDS_BETWEEN_OPERATIONS = 601.5;

const weightKg = fc.double({ min: 0, max: 1000, noNaN: true });
const reps = fc.integer({ min: 0, max: 999 });
// sql.js truncates a bound string at its first NUL.
const text = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 80, size: 'max' })
  .filter((value) => !value.includes('\0'));

const operationInput = fc.record({
  day: fc.constantFrom(...DAYS),
  index: fc.nat(2),
  exerciseFields: fc.record({ name: text, note: text, loadType: fc.constantFrom(...LOAD_TYPES) }),
  slug: fc.constantFrom(...CATALOG.map(({ slug }) => slug)),
  startedAt: fc.date({ min: new Date(2010, 0), max: new Date(2027, 0), noInvalidDate: true }),
  values: fc.record({ reps, weightKg }),
  sets: fc.array(fc.record({ reps, weightKg, isWarmup: fc.boolean() }), { minLength: 1 }),
  slotChanges: fc.record({ sets: fc.integer({ min: 1, max: 10 }), weightKg }),
  settings: fc.record({
    unit: fc.constantFrom(...UNITS),
    schedule: fc.constantFrom(...SCHEDULES),
    restPowerSec: fc.integer({ min: 15, max: 600 }),
    vibrate: fc.boolean(),
    platesKg: fc.array(weightKg),
  }),
});

const getItem = (items, index) => items[index % items.length];
const getSlotId = (context, { day, index }) =>
  getItem(readProgramSlots(context.database, day), index).id;
const createExerciseId = async (context, { exerciseFields }) =>
  (await addExerciseWithPhoto(context, exerciseFields)).id;

/** Returns an exercise of the active session, and starts a session first when none is active. */
function openExercise(context, { day, index }) {
  if (!context.store.getState().activeSession) startSession(context, day);
  return getItem(getActiveSession(context).exercises, index);
}

function logSet(context, input) {
  addPendingSet(context, openExercise(context, input).id);
  const exercise = openExercise(context, input);
  logSetEntry(context, exercise.id, findNextSetChip(exercise).setIndex, input.values);
}

/** Returns the id of the session. */
function logAndFinishSession(context, input) {
  logSet(context, input);
  const { id } = getActiveSession(context);
  finishSession(context, 'now');
  return id;
}

function importSession(context, { startedAt }) {
  const date = `${getLocalDate(startedAt)} 18:00:07`;
  return importCsv(context, buildStrongCsv([{ date }, { date, exercise: 'Keg Toss' }]));
}

const OPERATIONS = {
  logSet,
  logAndFinishSession,
  importSession,
  undoImport: async (context, input) => undoImport(context, await importSession(context, input)),
  changeSettings: (context, { settings }) => changeSettings(context, settings),
  changeSlot: (context, input) =>
    changeSlot(context, getSlotId(context, input), { ...input.slotChanges }),
  moveSlot: (context, input) => moveSlot(context, getSlotId(context, input), 0),
  resetDay: (context, { day }) => resetDay(context, day),
  async replaceSlot(context, input) {
    addSlot(context, input.day, await createExerciseId(context, input));
    removeSlot(context, getSlotId(context, input));
  },
  addAlternative: (context, input) =>
    addAlternative(context, getSlotId(context, input), getCatalogExerciseId(input.slug)),
  swapExercise: async (context, input) =>
    swapExercise(context, getSlotId(context, input), await createExerciseId(context, input)),
  swapExerciseForToday: async (context, input) =>
    swapExerciseForToday(
      context,
      openExercise(context, input).id,
      await createExerciseId(context, input),
    ),
  async addExerciseForToday(context, input) {
    openExercise(context, input);
    addExerciseForToday(context, await createExerciseId(context, input));
  },
  changeWeight: (context, input) =>
    changeWeight(context, openExercise(context, input).id, input.values.weightKg),
  unlogSet(context, input) {
    logSet(context, input);
    unlogSetEntry(context, openExercise(context, input).workingSets[0]);
  },
  discardSession(context, input) {
    logSet(context, input);
    discardSession(context);
  },
  addFinishedSession: (context, { day, startedAt, slug, sets }) =>
    addFinishedSession(context, { day, startedAt, durationSec: null, sets: { [slug]: sets } }),
  correctSessionDate: (context, input) =>
    correctSessionDate(context, logAndFinishSession(context, input), getLocalDate(input.startedAt)),
  deleteSession: (context, input) =>
    deleteFinishedSession(context, logAndFinishSession(context, input)),
  async deleteExerciseWithHistory(context, input) {
    const exerciseId = await createExerciseId(context, input);
    addHistorySet(context, logAndFinishSession(context, input), exerciseId, input.values);
    await deleteCustomExercise(context, exerciseId);
  },
};

export const operationSequence = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), operationInput),
  {
    maxLength: 20,
    size: 'max',
  },
);

export async function runOperations(context, operations) {
  for (const [name, input] of operations) {
    await OPERATIONS[name](context, input);
    moveClock(SECONDS_BETWEEN_OPERATIONS);
  }
}
