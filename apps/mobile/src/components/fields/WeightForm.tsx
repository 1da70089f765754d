import { Button } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/model';
import { useWeightField } from '@/hooks/useWeightField';
import { WeightField } from './WeightField';

type WeightFormProps = {
  exercise: Exercise;
  initialWeightKg: number;
  incrementKg: number;
  onSave: (weightKg: number) => void;
};

/** The content of a sheet that edits an exercise's working weight. */
export function WeightForm({ exercise, initialWeightKg, incrementKg, onSave }: WeightFormProps) {
  const { t } = useTranslation();
  const field = useWeightField(initialWeightKg);

  function saveWeight() {
    const weightKg = field.validateWeightKg();
    if (weightKg !== null) onSave(weightKg);
  }

  return (
    <>
      <WeightField
        autoFocus
        field={field}
        exercise={exercise}
        incrementKg={incrementKg}
        onSubmitEditing={saveWeight}
      />
      <Button label={t('common.save')} onPress={saveWeight} />
    </>
  );
}
