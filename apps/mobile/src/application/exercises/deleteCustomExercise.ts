import { readExercise, updateExercise } from '@/data/exercises';
import { readProgramSlots, updateProgramSlot } from '@/data/programSlots';
import { DAYS } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { dropSlot } from '../program/dropSlot';
import { editProgram } from '../program/editProgram';
import { removeUnusedPhotos } from '../removeUnusedPhotos';

/** Removes a custom exercise from the program and deletes its photo. Its row remains for history. */
export async function deleteCustomExercise(context: AppContext, exerciseId: string): Promise<void> {
  const { database, services } = context;
  editProgram(context, () => {
    if (!readExercise(database, exerciseId).isCustom)
      throw new Error(`Cannot delete exercise ${exerciseId}: isCustom is false`);

    for (const slot of DAYS.flatMap((day) => readProgramSlots(database, day))) {
      if (slot.exerciseId === exerciseId) {
        dropSlot(database, slot);
      } else if (slot.alternativeIds.includes(exerciseId)) {
        const alternativeIds = slot.alternativeIds.filter((id) => id !== exerciseId);
        updateProgramSlot(database, slot.id, { alternativeIds });
      }
    }
    updateExercise(database, exerciseId, {
      deletedAt: services.getCurrentTime(),
      photoFileName: null,
    });
  });
  await removeUnusedPhotos(context);
}
