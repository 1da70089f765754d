import { Button } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOGGED_REPS_RANGE } from '@/domain/limits';
import type { Exercise, SetValues } from '@/domain/model';
import { useNumberField } from '@/hooks/useNumberField';
import { useWeightField } from '@/hooks/useWeightField';
import { NumberField } from './NumberField';
import { WeightField } from './WeightField';

type SetFormProps = {
  exercise: Exercise;
  initialValues: SetValues;
  incrementKg: number;
  onSave: (values: SetValues) => void;
  removeAction?: { label: string; onPress: () => void };
};

/** The content of a sheet that edits the reps and the weight of one set. */
export function SetForm({
  exercise,
  initialValues,
  incrementKg,
  onSave,
  removeAction,
}: SetFormProps) {
  const { t } = useTranslation();
  const repsField = useNumberField(initialValues.reps, { ...LOGGED_REPS_RANGE, isInteger: true });
  const weightField = useWeightField(initialValues.weightKg);

  function saveSet() {
    const reps = repsField.validateValue();
    const weightKg = weightField.validateWeightKg();
    if (reps !== null && weightKg !== null) onSave({ reps, weightKg });
  }

  return (
    <>
      <NumberField
        label={t('training.reps')}
        field={repsField}
        step={{ value: 1, label: t('training.repCount', { count: 1 }) }}
        onSubmitEditing={saveSet}
      />
      <WeightField
        field={weightField}
        exercise={exercise}
        incrementKg={incrementKg}
        onSubmitEditing={saveSet}
      />
      <View className="flex-row gap-2">
        {removeAction && <Button variant="danger" className="flex-1" {...removeAction} />}
        <Button label={t('common.save')} className="flex-1" onPress={saveSet} />
      </View>
    </>
  );
}
