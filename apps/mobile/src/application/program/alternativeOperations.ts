import { readProgramSlot, updateProgramSlot } from '@/data/programSlots';
import type { AppContext } from '../AppContext';
import { editProgram } from './editProgram';
import { readAvailableExerciseIds } from './readAvailableExerciseIds';

/**
 * Inserts `exerciseId` at `index`, by default last, unless the slot already holds or lists it or
 * the exercise has been deleted.
 */
export function addAlternative(
  context: AppContext,
  slotId: string,
  exerciseId: string,
  index?: number,
): void {
  editProgram(context, () => {
    const { exerciseId: slotExerciseId, alternativeIds } = readProgramSlot(
      context.database,
      slotId,
    );
    if (exerciseId === slotExerciseId || alternativeIds.includes(exerciseId)) return;
    if (!readAvailableExerciseIds(context.database).has(exerciseId)) return;
    alternativeIds.splice(index ?? alternativeIds.length, 0, exerciseId);
    updateProgramSlot(context.database, slotId, { alternativeIds });
  });
}

export function removeAlternative(context: AppContext, slotId: string, exerciseId: string): void {
  editProgram(context, () => {
    const { alternativeIds } = readProgramSlot(context.database, slotId);
    updateProgramSlot(context.database, slotId, {
      alternativeIds: alternativeIds.filter((id) => id !== exerciseId),
    });
  });
}
