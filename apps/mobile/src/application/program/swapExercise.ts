import { readKnownWeight, saveKnownWeight } from '@/data/knownWeights';
import { readProgramSlot, updateProgramSlot } from '@/data/programSlots';
import type { AppContext } from '../AppContext';
import { editProgram } from './editProgram';

/**
 * Puts `exerciseId` in the slot with its own known weight, keeping the sets and reps. The replaced
 * exercise becomes an alternative. The database rejects an exercise that is already in the day.
 */
export function swapExercise(context: AppContext, slotId: string, exerciseId: string): void {
  const { database } = context;
  editProgram(context, () => {
    const slot = readProgramSlot(database, slotId);
    saveKnownWeight(database, slot);
    updateProgramSlot(database, slotId, {
      ...readKnownWeight(database, exerciseId),
      exerciseId,
      alternativeIds: [slot.exerciseId, ...slot.alternativeIds].filter((id) => id !== exerciseId),
      deloadDismissedAt: null,
    });
  });
}
