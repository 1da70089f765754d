import type { Database } from '@/data/database';
import { readProgramSlots, updateProgramSlot, type ProgramSlotDetail } from '@/data/programSlots';
import { updateSessionExercise } from '@/data/sessionExercises';
import { findLatestTopSet } from '@/data/sourceFiles';
import { getFollowedSlotId } from '@/domain/activeExercise';
import { DAYS } from '@/domain/model';
import { isSameWeight, isWeightUnset } from '@/domain/weight';
import type { AppContext } from '../AppContext';
import { editProgram } from '../program/editProgram';

export type WeightSuggestion = { slot: ProgramSlotDetail; weightKg: number };

/** Returns the slots whose exercise was last done in the import, at another top set weight. */
export function readWeightSuggestions(
  database: Database,
  sourceFileId: string,
): WeightSuggestion[] {
  return DAYS.flatMap((day) => readProgramSlots(database, day)).flatMap((slot) => {
    const topSet = findLatestTopSet(database, slot.exerciseId);
    if (topSet?.sourceFileId !== sourceFileId || topSet.weightKg === null) return [];
    const { weightKg } = topSet;
    return isSameWeight(weightKg, slot.weightKg) || isWeightUnset(weightKg, slot.exercise.loadType)
      ? []
      : [{ slot, weightKg }];
  });
}

export function applyWeightSuggestions(context: AppContext, suggestions: WeightSuggestion[]): void {
  const { database, store } = context;
  const activeExercises = store.getState().activeSession?.exercises ?? [];
  editProgram(context, () => {
    for (const { slot, weightKg } of suggestions) {
      updateProgramSlot(database, slot.id, { weightKg });
      const activeExercise = activeExercises.find((row) => getFollowedSlotId(row) === slot.id);
      if (activeExercise) updateSessionExercise(database, activeExercise.id, { weightKg });
    }
  });
}
