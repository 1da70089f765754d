import { readProgramSlots, type ProgramSlotDetail } from '@/data/programSlots';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { updateSessionExercise } from '@/data/sessionExercises';
import { findActiveSessionRow } from '@/data/sessions';
import { pickPrescription } from '@/domain/activeExercise';
import type { Session, SessionExerciseDetail } from '@/domain/model';
import { orderSessionExercises } from '@/domain/sessionOrder';
import type { AppContext } from '../AppContext';
import { addSessionExercise } from '../session/addSessionExercise';
import { detachSessionExercise } from '../session/detachSessionExercise';

/** Makes the session contain `slot`, and returns the id of the existing row that represents it. */
function applySlot(
  context: AppContext,
  session: Session,
  details: SessionExerciseDetail[],
  slot: ProgramSlotDetail,
): string | undefined {
  const substitute = details.find(({ isTodayOnly, slotId }) => isTodayOnly && slotId === slot.id);
  if (substitute) return substitute.id;

  const link = { slotId: slot.id, isTodayOnly: false };
  const detail = details.find(({ exerciseId }) => exerciseId === slot.exerciseId);
  if (detail)
    updateSessionExercise(context.database, detail.id, { ...link, ...pickPrescription(slot) });
  else addSessionExercise(context, session, { ...slot, ...link, position: details.length });
  return detail?.id;
}

/**
 * Applies the program to the pending sets of the active session, if there is one. Logged sets
 * stay with their exercise. Call it inside a transaction.
 */
export function syncActiveSession(context: AppContext): void {
  const { database } = context;
  const session = findActiveSessionRow(database);
  if (!session) return;

  const slots = readProgramSlots(database, session.day);
  // An exercise stops being today-only when it joins the program or is deleted.
  const details = readSessionExerciseDetails(database, session.id).map((detail) => ({
    ...detail,
    isTodayOnly:
      detail.isTodayOnly &&
      !detail.exercise.deletedAt &&
      !slots.some((slot) => slot.exerciseId === detail.exerciseId),
  }));
  const linkedIds = slots.map((slot) => applySlot(context, session, details, slot));
  for (const detail of details) {
    if (!detail.isTodayOnly && !linkedIds.includes(detail.id))
      detachSessionExercise(database, detail);
  }

  const slotIds = slots.map((slot) => slot.id);
  orderSessionExercises(readSessionExerciseDetails(database, session.id), slotIds).forEach(
    ({ id }, position) => updateSessionExercise(database, id, { position }),
  );
}
