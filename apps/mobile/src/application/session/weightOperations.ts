import { updateSessionExercise } from '@/data/sessionExercises';
import { updateSetEntry } from '@/data/setEntries';
import { addWeight, getIncrementKg } from '@/domain/weight';
import type { AppContext } from '../AppContext';
import { editActiveExercise } from './editActiveSession';

/** Sets the weight of the exercise's pending sets. */
export function changeWeight(
  context: AppContext,
  sessionExerciseId: string,
  weightKg: number,
): void {
  editActiveExercise(context, sessionExerciseId, () =>
    updateSessionExercise(context.database, sessionExerciseId, { weightKg }),
  );
}

/** Adds (`sign` 1) or subtracts (`sign` -1) one increment to the weight of the pending sets. */
export function stepWeight(context: AppContext, sessionExerciseId: string, sign: number): void {
  editActiveExercise(context, sessionExerciseId, (activeExercise) => {
    const incrementKg = getIncrementKg(activeExercise, context.store.getState().settings);
    const weightKg = addWeight(activeExercise.weightKg, sign * incrementKg);
    updateSessionExercise(context.database, sessionExerciseId, { weightKg });
  });
}

/** Assigns the exercise's current weight to its working sets that were logged at weight 0. */
export function correctZeroWeightSets(context: AppContext, sessionExerciseId: string): void {
  editActiveExercise(context, sessionExerciseId, ({ workingSets, weightKg }) => {
    for (const entry of workingSets) {
      if (entry.weightKg === 0) updateSetEntry(context.database, entry.id, { weightKg });
    }
  });
}
