import { calculateNextWeightKg } from '@/domain/activeExercise';
import type { ProgramSlot, SessionExerciseDetail } from '@/domain/model';
import { isWeightUnset } from '@/domain/weight';
import type { Database } from './database';
import { readExercise, updateExercise } from './exercises';
import { findLatestSessionExercise } from './sessionExercises';

type KnownWeight = Pick<ProgramSlot, 'weightKg' | 'incrementKg'>;

/** Returns what `exerciseId` last had in a slot or session, else its last top set, else 0. */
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

/** Stores the weight and increment that the exercise of `detail` has reached in its session. */
export function saveSessionKnownWeight(database: Database, detail: SessionExerciseDetail): void {
  saveKnownWeight(database, { ...detail, weightKg: calculateNextWeightKg(detail) });
}
