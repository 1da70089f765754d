import type { Database } from '@/data/database';
import { saveKnownWeight } from '@/data/knownWeights';
import { readProgramSlots, updateProgramSlot } from '@/data/programSlots';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { calculateNextWeightKg, isNextWeightRaisedBySet } from '@/domain/activeExercise';
import type { Session } from '@/domain/model';

/**
 * Resets each slot weight and known weight that only a set of `session` raised to the `weightKg` of
 * its session exercise. Call it inside a transaction, before the sets are deleted.
 */
export function revertWeightsRaisedBySets(database: Database, session: Session): void {
  const slots = readProgramSlots(database, session.day);
  const details = readSessionExerciseDetails(database, session.id);
  for (const detail of details.filter(isNextWeightRaisedBySet)) {
    const { exercise, weightKg } = detail;
    const raisedWeightKg = calculateNextWeightKg(detail);
    const slot = slots.find(({ exerciseId }) => exerciseId === exercise.id);
    if (slot?.weightKg === raisedWeightKg) updateProgramSlot(database, slot.id, { weightKg });
    if (exercise.lastWeightKg === raisedWeightKg) saveKnownWeight(database, detail);
  }
}
