import type { Database } from '@/data/database';
import { readKnownWeight, saveKnownWeight, saveSessionKnownWeight } from '@/data/knownWeights';
import { readProgramSlot, updateProgramSlot } from '@/data/programSlots';
import type { AppContext } from '../AppContext';
import { replaceSessionExercise } from '../session/replaceSessionExercise';
import { editProgram } from './editProgram';

function replaceSlotExercise(database: Database, slotId: string, exerciseId: string): void {
  const slot = readProgramSlot(database, slotId);
  if (slot.exerciseId === exerciseId) return;
  saveKnownWeight(database, slot);
  updateProgramSlot(database, slotId, {
    ...readKnownWeight(database, exerciseId),
    exerciseId,
    alternativeIds: [slot.exerciseId, ...slot.alternativeIds].filter((id) => id !== exerciseId),
    deloadDismissedAt: null,
  });
}

/**
 * Puts `exerciseId` in the slot with its own known weight, keeping the sets and reps. The replaced
 * exercise becomes an alternative. In the active session it also replaces a today-only substitute.
 * The database rejects an exercise that is in another slot of the day.
 */
export function swapExercise(context: AppContext, slotId: string, exerciseId: string): void {
  const { database, store } = context;
  const session = store.getState().activeSession;
  const outgoingRow = session?.exercises.find((row) => row.slotId === slotId);
  const incomingRow = session?.exercises.find((row) => row.exerciseId === exerciseId);
  editProgram(context, () => {
    if (incomingRow?.isTodayOnly) saveSessionKnownWeight(database, incomingRow);
    replaceSlotExercise(database, slotId, exerciseId);
    if (session && outgoingRow && outgoingRow !== incomingRow) {
      replaceSessionExercise(context, session, outgoingRow, exerciseId);
    }
  });
}
