import { readProgramSlot, updateProgramSlot } from '@/data/programSlots';
import type { AppContext } from '../AppContext';
import { editProgram } from './editProgram';

/** Inserts `exerciseId` at `index`, by default last, unless the slot already holds or lists it. */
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
