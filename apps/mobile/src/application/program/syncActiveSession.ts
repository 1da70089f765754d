import type { Database } from '@/data/database';
import { readProgramSlots, updateProgramSlot, type ProgramSlotDetail } from '@/data/programSlots';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { updateSessionExercise } from '@/data/sessionExercises';
import { findActiveSessionRow } from '@/data/sessions';
import {
  applyPrescription,
  calculateNextWeightKg,
  getFollowedSlotId,
} from '@/domain/activeExercise';
import type { SessionExerciseDetail } from '@/domain/model';
import { orderSessionExercises } from '@/domain/sessionOrder';
import { isSameWeight } from '@/domain/weight';
import type { AppContext } from '../AppContext';
import { addSessionExercise } from '../session/addSessionExercise';
import { detachSessionExercise } from '../session/detachSessionExercise';
import { saveSessionOrder } from '../session/saveSessionOrder';

/**
 * Makes `detail` follow `slot`. An edited slot weight becomes the weight of the pending sets,
 * whereas a row that joins the slot keeps its own.
 */
function followSlot(
  database: Database,
  detail: SessionExerciseDetail,
  slot: ProgramSlotDetail,
): void {
  const isSlotWeightEdited =
    getFollowedSlotId(detail) === slot.id &&
    !isSameWeight(slot.weightKg, calculateNextWeightKg(detail));
  const changes = {
    ...applyPrescription(detail, slot),
    slotId: slot.id,
    isTodayOnly: false,
    weightKg: isSlotWeightEdited ? slot.weightKg : detail.weightKg,
  };
  updateSessionExercise(database, detail.id, changes);
  updateProgramSlot(database, slot.id, {
    weightKg: calculateNextWeightKg({ ...detail, ...changes }),
  });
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
  const details = readSessionExerciseDetails(database, session.id);
  // An exercise stops being today-only when it joins the program or is deleted.
  const todayOnlyDetails = details.filter(
    ({ isTodayOnly, exercise }) =>
      isTodayOnly && !exercise.deletedAt && !slots.some((slot) => slot.exerciseId === exercise.id),
  );
  const followedSlots = slots.filter(
    ({ id }) => !todayOnlyDetails.some(({ slotId }) => slotId === id),
  );

  for (const detail of details) {
    const slot = followedSlots.find(({ exerciseId }) => exerciseId === detail.exerciseId);
    if (slot) followSlot(database, detail, slot);
    else if (!todayOnlyDetails.includes(detail)) detachSessionExercise(database, detail);
  }
  for (const slot of followedSlots) {
    if (details.some(({ exerciseId }) => exerciseId === slot.exerciseId)) continue;
    addSessionExercise(context, session, {
      ...slot,
      slotId: slot.id,
      isTodayOnly: false,
      position: details.length,
    });
  }

  const slotIds = slots.map((slot) => slot.id);
  saveSessionOrder(
    database,
    orderSessionExercises(readSessionExerciseDetails(database, session.id), slotIds),
  );
}
