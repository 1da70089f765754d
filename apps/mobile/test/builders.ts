import moment from 'moment';
import type { AppContext } from '@/application/AppContext';
import { runTransaction } from '@/application/runTransaction';
import { logSetEntry } from '@/application/session/setOperations';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { insertFinishedSessions } from '@/data/insertFinishedSessions';
import { readProgramSlots, updateProgramSlot } from '@/data/programSlots';
import { getLocalDate } from '@/domain/localDate';
import { DAYS, type Day, type ProgramSlot, type SetValues } from '@/domain/model';
import { findNextSetChip } from '@/domain/setChips';

export const BENCH_PRESS = 'barbell-bench-press';

/** Returns one working set at `weightKg` per element of `reps`. */
export function buildSets(weightKg: number, reps: number[]) {
  return reps.map((repCount) => ({ weightKg, reps: repCount, isWarmup: false }));
}

type FinishedSessionOptions = {
  day?: Day;
  startedAt?: Date;
  durationSec?: number | null;
  /** The sets by catalog slug. */
  sets?: Record<string, ReturnType<typeof buildSets>>;
};

/** Stores a finished session; by default yesterday's Push with three sets of bench press. */
export function addFinishedSession(context: AppContext, options: FinishedSessionOptions = {}) {
  const {
    day = 'push',
    startedAt = moment().subtract(1, 'day').toDate(),
    durationSec = 3000,
    sets = { [BENCH_PRESS]: buildSets(60, [8, 8, 8]) },
  } = options;
  const exercises = Object.entries(sets).map(([slug, exerciseSets]) => ({
    exerciseId: getCatalogExerciseId(slug),
    sets: exerciseSets,
  }));
  const draft = {
    day,
    startedAt,
    localDate: getLocalDate(startedAt),
    durationSec,
    note: '',
    sourceFileId: null,
    exercises,
  };
  runTransaction(context, () =>
    insertFinishedSessions(context.database, [draft], context.services.createId),
  );
}

export function getSlot({ database }: AppContext, slug = BENCH_PRESS) {
  const slot = DAYS.flatMap((day) => readProgramSlots(database, day)).find(
    ({ exercise }) => exercise.slug === slug,
  );
  if (!slot) throw new Error(`The program has no slot with slug "${slug}"`);
  return slot;
}

export function configureSlot(
  context: AppContext,
  changes: Partial<ProgramSlot>,
  slug = BENCH_PRESS,
) {
  runTransaction(context, () =>
    updateProgramSlot(context.database, getSlot(context, slug).id, changes),
  );
}

export function getActiveSession({ store }: AppContext) {
  const { activeSession } = store.getState();
  if (!activeSession) throw new Error('No session has state "active"');
  return activeSession;
}

export function getActiveExercise(context: AppContext, slug = BENCH_PRESS) {
  const activeExercise = getActiveSession(context).exercises.find(
    ({ exercise }) => exercise.slug === slug,
  );
  if (!activeExercise) throw new Error(`The active session has no exercise with slug "${slug}"`);
  return activeExercise;
}

/** Logs the first pending set of the exercise `slug`, by default with its targets. */
export function logNextSet(context: AppContext, values?: SetValues, slug = BENCH_PRESS) {
  const activeExercise = getActiveExercise(context, slug);
  const chip = findNextSetChip(activeExercise);
  if (!chip) throw new Error(`The exercise with slug "${slug}" has no pending set`);
  logSetEntry(context, activeExercise.id, chip.setIndex, values);
}
