import type { Database } from '@/data/database';
import { readProgramSlots, updateProgramSlot, type ProgramSlotDetail } from '@/data/programSlots';
import { findLatestTopSet } from '@/data/sourceFiles';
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
  editProgram(context, () => {
    for (const { slot, weightKg } of suggestions)
      updateProgramSlot(context.database, slot.id, { weightKg });
  });
}
