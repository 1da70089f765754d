import type { Database } from '@/data/database';
import { updateProgramSlot } from '@/data/programSlots';
import { recalculateSessionTotals } from '@/data/recalculateTotals';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { getFollowedSlotId } from '@/domain/activeExercise';
import type { ActiveExercise, ActiveSession, SessionExerciseDetail } from '@/domain/model';
import { calculateSlotWeightKg } from '@/domain/weight';
import type { AppContext } from '../AppContext';
import { runTransaction, type Synchronous } from '../runTransaction';

function requireSessionExercise<Detail extends SessionExerciseDetail>(
  details: Detail[],
  sessionExerciseId: string,
): Detail {
  const detail = details.find(({ id }) => id === sessionExerciseId);
  if (!detail) throw new Error(`The active session has no session exercise ${sessionExerciseId}`);
  return detail;
}

function saveSlotWeight(database: Database, detail: SessionExerciseDetail): void {
  const slotId = getFollowedSlotId(detail);
  if (!slotId) return;
  const weightKg = calculateSlotWeightKg(
    detail.weightKg,
    detail.workingSets,
    detail.exercise.loadType,
  );
  updateProgramSlot(database, slotId, { weightKg });
}

/** Runs `write` with the active session in one transaction. Throws when no session is active. */
export function editActiveSession<Result>(
  context: AppContext,
  write: (session: ActiveSession) => Synchronous<Result>,
): Result {
  const session = context.store.getState().activeSession;
  if (!session) throw new Error('Cannot edit the active session: no session has state "active"');
  return runTransaction<Result>(context, () => write(session));
}

/** Runs `write` with one exercise of the active session, then updates totals and its slot's weight. */
export function editActiveExercise(
  context: AppContext,
  sessionExerciseId: string,
  write: (activeExercise: ActiveExercise, session: ActiveSession) => void,
): void {
  const { database } = context;
  editActiveSession(context, (session) => {
    write(requireSessionExercise(session.exercises, sessionExerciseId), session);
    recalculateSessionTotals(database, session.id);
    const details = readSessionExerciseDetails(database, session.id);
    saveSlotWeight(database, requireSessionExercise(details, sessionExerciseId));
  });
}
