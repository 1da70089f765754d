import type { ProgramSlot } from '@/domain/model';
import { isWeightUnset } from '@/domain/weight';
import type { Database } from './database';
import { readExercise, updateExercise } from './exercises';
import { findLatestSessionExercise } from './sessionExercises';

type KnownWeight = Pick<ProgramSlot, 'weightKg' | 'incrementKg'>;

/** Returns what `exerciseId` had when it last left a slot, else its last top set, else weight 0. */
export function readKnownWeight(database: Database, exerciseId: string): KnownWeight {
  const { lastWeightKg, lastIncrementKg } = readExercise(database, exerciseId);
  return {
    weightKg: lastWeightKg ?? findLatestSessionExercise(database, exerciseId)?.topSetWeightKg ?? 0,
    incrementKg: lastIncrementKg,
  };
}

/** Stores the weight and increment of `slot` on its exercise. Call it before the exercise leaves. */
export function saveKnownWeight(
  database: Database,
  slot: KnownWeight & Pick<ProgramSlot, 'exerciseId'>,
): void {
  const { loadType } = readExercise(database, slot.exerciseId);
  updateExercise(database, slot.exerciseId, {
    lastWeightKg: isWeightUnset(slot.weightKg, loadType) ? null : slot.weightKg,
    lastIncrementKg: slot.incrementKg,
  });
}
