// The rows that screens list. No order depends on a random id, so a seed reproduces its sequence.
import { and, eq, isNull, sql } from 'drizzle-orm';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { definePreparedQuery } from '@/data/definePreparedQuery';
import { exercises, programSlots, sessions } from '@/data/schema';
import { readSessionExerciseDetails } from '@/data/sessionDetails';

/** Few enough that commands often repeat an exercise. They cover each day and load type. */
const CATALOG_EXERCISE_IDS = [
  'barbell-bench-press',
  'dumbbell-bench-press',
  'overhead-press',
  'barbell-row',
  'pull-up',
  'assisted-pull-up',
  'back-squat',
].map(getCatalogExerciseId);

const INSERTION_ORDER = sql`rowid`;

const getSlotsQuery = definePreparedQuery((database) =>
  database.select().from(programSlots).orderBy(programSlots.position, programSlots.day).prepare(),
);

const getSessionsQuery = definePreparedQuery((database) =>
  database.select().from(sessions).orderBy(INSERTION_ORDER).prepare(),
);

/** Returns the slots of all days, ordered by position. */
export function listSlots({ database }) {
  return getSlotsQuery(database).all();
}

export function listDaySlots(context, day) {
  return listSlots(context).filter((slot) => slot.day === day);
}

/** Returns the sessions of every state, with their exercises and sets. */
export function listSessions({ database }) {
  return getSessionsQuery(database)
    .all()
    .map((session) => ({
      ...session,
      exercises: readSessionExerciseDetails(database, session.id),
    }));
}

export function listFinishedSessions(context) {
  return listSessions(context).filter(({ state }) => state === 'finished');
}

export function listActiveSessions({ store }) {
  const { activeSession } = store.getState();
  return activeSession ? [activeSession] : [];
}

export function listActiveExercises(context) {
  return listActiveSessions(context).flatMap((session) => session.exercises);
}

/** Returns each set of `session` with its index among its exercise's warm-up or working sets. */
export function listSetTargets(session) {
  return session.exercises
    .flatMap(({ workingSets, warmupSets }) => [workingSets, warmupSets])
    .flatMap((entries) => entries.map((entry, index) => ({ entry, index })));
}

export function listCustomExercises({ database }) {
  return database
    .select()
    .from(exercises)
    .where(and(eq(exercises.isCustom, true), isNull(exercises.deletedAt)))
    .orderBy(INSERTION_ORDER)
    .all();
}

/** Returns the exercises that can be chosen in a picker that disables `disabledIds`. */
export function listPickerIds(context, disabledIds: string[] = []) {
  const customIds = listCustomExercises(context).map(({ id }) => id);
  return [...customIds, ...CATALOG_EXERCISE_IDS].filter((id) => !disabledIds.includes(id));
}
