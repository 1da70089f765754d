import { useToast } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { addAlternative, removeAlternative } from '@/application/program/alternativeOperations';
import { removeSlot, restoreSlot } from '@/application/program/dayOperations';
import { swapExercise } from '@/application/program/swapExercise';
import type { ProgramSlotDetail } from '@/data/programSlots';
import type { Exercise } from '@/domain/model';
import { useExercisePicker } from '@/hooks/useExercisePicker';
import { useOperation } from '@/hooks/useOperation';

/** Returns the handlers of an expanded slot's buttons. */
export function useSlotActions({ exercise, ...slot }: ProgramSlotDetail) {
  const { t } = useTranslation();
  const pickExercise = useExercisePicker();
  const runOperation = useOperation();
  const showToast = useToast();

  function showRemovalToast({ name }: Exercise, onUndo: () => void) {
    showToast({
      message: t('program.removed', { exercise: name }),
      action: { label: t('common.undo'), onPress: onUndo },
    });
  }

  function handleRemoveSlot() {
    if (runOperation(removeSlot, slot.id))
      showRemovalToast(exercise, () => runOperation(restoreSlot, slot));
  }

  function handleAddAlternative() {
    pickExercise({
      title: t('program.alternatives.add'),
      day: slot.day,
      disabledIds: [slot.exerciseId, ...slot.alternativeIds],
      onSelect: (exerciseId) => runOperation(addAlternative, slot.id, exerciseId),
    });
  }

  function handleRemoveAlternative(alternative: Exercise) {
    const index = slot.alternativeIds.indexOf(alternative.id);
    if (!runOperation(removeAlternative, slot.id, alternative.id)) return;
    showRemovalToast(alternative, () =>
      runOperation(addAlternative, slot.id, alternative.id, index),
    );
  }

  function handleSwap(alternative: Exercise) {
    if (runOperation(swapExercise, slot.id, alternative.id))
      showToast({ message: t('program.alternatives.swapped', { exercise: alternative.name }) });
  }

  return { handleRemoveSlot, handleAddAlternative, handleRemoveAlternative, handleSwap };
}
