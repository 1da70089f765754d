import { Sheet } from '@trisplit/ui';
import { changeWeight } from '@/application/session/weightOperations';
import { WeightForm } from '@/components/fields/WeightForm';
import type { ActiveExercise } from '@/domain/model';
import { getIncrementKg } from '@/domain/weight';
import { useAppState } from '@/hooks/useAppState';
import { useOperation } from '@/hooks/useOperation';

type WeightSheetProps = { activeExercise: ActiveExercise; isOpen: boolean; onClose: () => void };

export function WeightSheet({ activeExercise, isOpen, onClose }: WeightSheetProps) {
  const runOperation = useOperation();
  const incrementKg = useAppState((state) => getIncrementKg(activeExercise, state.settings));
  const { id, exercise } = activeExercise;
  return (
    <Sheet isOpen={isOpen} title={exercise.name} onClose={onClose}>
      <WeightForm
        exercise={exercise}
        initialWeightKg={activeExercise.weightKg}
        incrementKg={incrementKg}
        onSave={(weightKg) => runOperation(changeWeight, id, weightKg) && onClose()}
      />
    </Sheet>
  );
}
