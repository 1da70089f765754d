import { Sheet } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import {
  correctSetEntry,
  removePendingSet,
  unlogSetEntry,
} from '@/application/session/setOperations';
import { SetForm } from '@/components/fields/SetForm';
import type { ActiveExercise, SetValues } from '@/domain/model';
import { countSetChips, type SetChip } from '@/domain/setChips';
import { getIncrementKg } from '@/domain/weight';
import { useAppState } from '@/hooks/useAppState';
import { useOperation } from '@/hooks/useOperation';

type SetSheetProps = {
  activeExercise: ActiveExercise;
  /** The edited chip; null closes the sheet. */
  chip: SetChip | null;
  /** Returns whether the set was logged. */
  onLog: (setIndex: number, values: SetValues) => boolean;
  onClose: () => void;
};

export function SetSheet({ activeExercise, chip, onLog, onClose }: SetSheetProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const incrementKg = useAppState((state) => getIncrementKg(activeExercise, state.settings));
  const { id, exercise, addedSetCount } = activeExercise;

  function saveSet({ entry, setIndex }: SetChip, values: SetValues) {
    const isSaved = entry ? runOperation(correctSetEntry, entry, values) : onLog(setIndex, values);
    if (isSaved) onClose();
  }

  function getRemoveAction({ entry, setIndex }: SetChip) {
    if (entry)
      return {
        label: t('session.chip.unlog'),
        onPress: () => runOperation(unlogSetEntry, entry) && onClose(),
      };
    if (addedSetCount === 0 || setIndex < countSetChips(activeExercise) - 1) return undefined;
    return {
      label: t('session.chip.remove'),
      onPress: () => runOperation(removePendingSet, id) && onClose(),
    };
  }

  return (
    <Sheet
      isOpen={chip !== null}
      title={t('training.setNumber', { number: (chip?.setIndex ?? 0) + 1 })}
      caption={exercise.name}
      onClose={onClose}
    >
      {chip && (
        <SetForm
          exercise={exercise}
          initialValues={chip}
          incrementKg={incrementKg}
          removeAction={getRemoveAction(chip)}
          onSave={(values) => saveSet(chip, values)}
        />
      )}
    </Sheet>
  );
}
