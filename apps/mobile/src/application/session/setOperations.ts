import moment from 'moment';
import { updateSessionExercise } from '@/data/sessionExercises';
import { updateSession } from '@/data/sessions';
import { deleteSetEntry, insertSetEntry, updateSetEntry } from '@/data/setEntries';
import { getLocalDate } from '@/domain/localDate';
import type { SetEntry, SetValues } from '@/domain/model';
import { getRestDurationSec, NO_REST } from '@/domain/restTimer';
import { calculateCompletionTime, isFirstSetLate } from '@/domain/sessionTime';
import { buildSetChips, countSetChips, findLastLoggedSet } from '@/domain/setChips';
import type { AppContext } from '../AppContext';
import { editActiveExercise } from './editActiveSession';

type SetEntryReference = Pick<SetEntry, 'id' | 'sessionExerciseId'>;

/**
 * Logs the working set at `setIndex` with `values`, by default its targets, and starts the rest.
 * Does nothing when that set is already logged.
 */
export function logSetEntry(
  context: AppContext,
  sessionExerciseId: string,
  setIndex: number,
  values?: SetValues,
): void {
  const { database, services, store } = context;
  editActiveExercise(context, sessionExerciseId, (activeExercise, session) => {
    const chip = buildSetChips(activeExercise)[setIndex];
    if (!chip)
      throw new Error(
        `Cannot log set: session exercise ${sessionExerciseId} has no setIndex ${setIndex}`,
      );
    if (chip.entry) return;

    const now = services.getCurrentTime();
    const { reps, weightKg } = values ?? chip;
    const id = services.createId();
    insertSetEntry(database, {
      id,
      sessionId: session.id,
      sessionExerciseId,
      exerciseId: activeExercise.exerciseId,
      setIndex,
      isWarmup: false,
      targetReps: chip.reps,
      reps,
      weightKg,
      completedAt: calculateCompletionTime(findLastLoggedSet(session)?.completedAt, now),
    });
    if (session.workingSetCount === 0 && isFirstSetLate(session.startedAt, now)) {
      updateSession(database, session.id, { startedAt: now, localDate: getLocalDate(now) });
    }

    const restSec = getRestDurationSec(activeExercise.restMode, store.getState().settings);
    updateSession(database, session.id, {
      restStartedAt: now,
      restEndsAt: moment(now).add(restSec, 'seconds').toDate(),
      restSetEntryId: id,
    });
  });
}

/** Corrects a logged set of the active session without changing the rest timer. */
export function correctSetEntry(
  context: AppContext,
  entry: SetEntryReference,
  changes: Partial<SetValues>,
): void {
  editActiveExercise(context, entry.sessionExerciseId, () =>
    updateSetEntry(context.database, entry.id, changes),
  );
}

/** Deletes a logged set of the active session, and cancels the rest that it started. */
export function unlogSetEntry(context: AppContext, entry: SetEntryReference): void {
  const { database } = context;
  editActiveExercise(context, entry.sessionExerciseId, (_, session) => {
    if (session.restSetEntryId === entry.id) updateSession(database, session.id, NO_REST);
    deleteSetEntry(database, entry.id);
  });
}

/** Adds one pending set for this session only. */
export function addPendingSet(context: AppContext, sessionExerciseId: string): void {
  editActiveExercise(context, sessionExerciseId, (activeExercise) => {
    const addedSetCount = countSetChips(activeExercise) - activeExercise.sets + 1;
    updateSessionExercise(context.database, sessionExerciseId, { addedSetCount });
  });
}

/** Removes one set that `addPendingSet` added. A logged set stays. */
export function removePendingSet(context: AppContext, sessionExerciseId: string): void {
  editActiveExercise(context, sessionExerciseId, (activeExercise) => {
    const addedSetCount = Math.max(activeExercise.addedSetCount - 1, 0);
    updateSessionExercise(context.database, sessionExerciseId, { addedSetCount });
  });
}
