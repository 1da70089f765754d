import { useToast } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { addSlot } from '@/application/program/dayOperations';
import { readExercise } from '@/data/exercises';
import type { Day, ProgramSlot } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useExercisePicker } from '@/hooks/useExercisePicker';
import { useOperation } from '@/hooks/useOperation';

/** Returns the function that picks an exercise outside `slots` and appends it to `day`. */
export function useAddExercise(day: Day, slots: ProgramSlot[]): () => void {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const pickExercise = useExercisePicker();
  const runOperation = useOperation();
  const showToast = useToast();

  return function addExercise() {
    pickExercise({
      title: t('program.addTitle', { day: t(`training.day.${day}`) }),
      day,
      disabledIds: slots.map((slot) => slot.exerciseId),
      onSelect(exerciseId) {
        if (!runOperation(addSlot, day, exerciseId)) return;
        const { name } = readExercise(database, exerciseId);
        showToast({ message: t('program.added', { exercise: name }) });
      },
    });
  };
}
