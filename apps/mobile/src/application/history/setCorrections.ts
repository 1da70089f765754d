import { requireRow } from '@/data/database';
import { readExercise } from '@/data/exercises';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import {
  deleteSetEntry,
  insertSetEntry,
  reindexSetEntries,
  updateSetEntry,
} from '@/data/setEntries';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
import { isOnlySet } from '@/domain/finishedSession';
import type { SessionDetail, SessionExerciseDetail, SetEntry, SetValues } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { addSessionExercise } from '../session/addSessionExercise';
import { editFinishedSession } from './editFinishedSession';

function readExerciseDetail(
  { database }: AppContext,
  sessionId: string,
  exerciseId: string,
): SessionExerciseDetail {
  const detail = readSessionExerciseDetails(database, sessionId).find(
    (row) => row.exerciseId === exerciseId,
  );
  return requireRow(detail, 'session_exercises', `(${sessionId}, ${exerciseId})`);
}

function appendExercise(
  context: AppContext,
  session: SessionDetail,
  exerciseId: string,
  weightKg: number,
): void {
  addSessionExercise(context, session, {
    ...DEFAULT_PRESCRIPTION,
    exercise: readExercise(context.database, exerciseId),
    slotId: null,
    isTodayOnly: true,
    position: (session.exercises.at(-1)?.position ?? -1) + 1,
    weightKg,
  });
}

/**
 * Adds the working set at `setIndex` to a finished session, and `exerciseId` when the session lacks
 * it. Does nothing when that set exists.
 */
export function addHistorySet(
  context: AppContext,
  sessionId: string,
  exerciseId: string,
  { setIndex, reps, weightKg }: SetValues & Pick<SetEntry, 'setIndex'>,
): void {
  editFinishedSession(context, sessionId, (session) => {
    if (!session.exercises.some((detail) => detail.exerciseId === exerciseId))
      appendExercise(context, session, exerciseId, weightKg);

    const detail = readExerciseDetail(context, sessionId, exerciseId);
    if (detail.workingSets.some((entry) => entry.setIndex === setIndex)) return;

    insertSetEntry(context.database, {
      id: context.services.createId(),
      sessionId,
      sessionExerciseId: detail.id,
      exerciseId,
      setIndex,
      isWarmup: false,
      targetReps: reps,
      reps,
      weightKg,
      completedAt: null,
    });
  });
}

/** Corrects a set of a finished session. */
export function correctHistorySet(context: AppContext, entry: SetEntry, values: SetValues): void {
  editFinishedSession(context, entry.sessionId, () =>
    updateSetEntry(context.database, entry.id, values),
  );
}

/** Deletes a set of a finished session and reindexes the rest. Throws when `isOnlySet` is true. */
export function removeHistorySet(context: AppContext, entry: SetEntry): void {
  editFinishedSession(context, entry.sessionId, (session) => {
    if (isOnlySet(session, entry))
      throw new Error(`Cannot remove set ${entry.id}: it is the only set of session ${session.id}`);

    deleteSetEntry(context.database, entry.id);
    const { warmupSets, workingSets } = readExerciseDetail(context, session.id, entry.exerciseId);
    reindexSetEntries(context.database, entry.isWarmup ? warmupSets : workingSets);
  });
}
