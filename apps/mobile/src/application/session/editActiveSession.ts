import type { Database } from '@/data/database';
import { readProgramSlots, updateProgramSlot } from '@/data/programSlots';
import { recalculateSessionTotals } from '@/data/recalculateTotals';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { calculateNextWeightKg, getFollowedSlotId } from '@/domain/activeExercise';
import type { ActiveExercise, ActiveSession, Day, SessionExerciseDetail } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { runTransaction, type Synchronous } from '../runTransaction';

export function requireSessionExercise<Detail extends SessionExerciseDetail>(
  details: Detail[],
  sessionExerciseId: string,
): Detail {
  const detail = details.find(({ id }) => id === sessionExerciseId);
  if (!detail) throw new Error(`The active session has no session exercise ${sessionExerciseId}`);
  return detail;
}

/** Returns the slot of `day` that holds the exercise, also after a today-only swap has detached it. */
function findSlotId(
  database: Database,
  day: Day,
  detail: SessionExerciseDetail,
): string | undefined {
  return (
    getFollowedSlotId(detail) ??
    readProgramSlots(database, day).find(({ exerciseId }) => exerciseId === detail.exerciseId)?.id
  );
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
    const activeExercise = requireSessionExercise(session.exercises, sessionExerciseId);
    write(activeExercise, session);
    recalculateSessionTotals(database, session.id);

    const details = readSessionExerciseDetails(database, session.id);
    const weightKg = calculateNextWeightKg(requireSessionExercise(details, sessionExerciseId));
    if (weightKg === calculateNextWeightKg(activeExercise)) return;
    const slotId = findSlotId(database, session.day, activeExercise);
    if (slotId) updateProgramSlot(database, slotId, { weightKg });
  });
}
