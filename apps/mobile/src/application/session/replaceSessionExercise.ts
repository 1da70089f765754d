import { readExercise } from '@/data/exercises';
import { readKnownWeight } from '@/data/knownWeights';
import { readProgramSlot } from '@/data/programSlots';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { updateSessionExercise } from '@/data/sessionExercises';
import { applyPrescription } from '@/domain/activeExercise';
import type { ActiveExercise, ActiveSession, SessionExercisePlan } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { addSessionExercise } from './addSessionExercise';
import { detachSessionExercise } from './detachSessionExercise';
import { saveSessionOrder } from './saveSessionOrder';

/**
 * Detaches `replaced` and puts `exerciseId` after it, reusing that exercise's row if it has one.
 * The exercise is today-only unless the slot of `replaced` holds it. Call it inside a transaction.
 */
export function replaceSessionExercise(
  context: AppContext,
  session: ActiveSession,
  replaced: ActiveExercise,
  exerciseId: string,
): void {
  const { database } = context;
  const { slotId, position } = replaced;
  const slot = slotId === null ? undefined : readProgramSlot(database, slotId);
  const isTodayOnly = slot?.exerciseId !== exerciseId;
  const plan = isTodayOnly ? { ...replaced, ...readKnownWeight(database, exerciseId) } : slot;

  detachSessionExercise(database, replaced);
  const existingRow = session.exercises.find((row) => row.exerciseId === exerciseId);
  if (existingRow) {
    updateSessionExercise(database, existingRow.id, {
      ...applyPrescription(existingRow, plan),
      slotId,
      isTodayOnly,
      weightKg: plan.weightKg,
    });
  } else {
    const exercise = readExercise(database, exerciseId);
    addSessionExercise(context, session, { ...plan, exercise, slotId, isTodayOnly, position });
  }

  const getSortKey = (row: SessionExercisePlan) =>
    row.exerciseId === exerciseId ? position + 0.5 : row.position;
  const rows = readSessionExerciseDetails(database, session.id);
  saveSessionOrder(
    database,
    rows.sort((first, second) => getSortKey(first) - getSortKey(second)),
  );
}
