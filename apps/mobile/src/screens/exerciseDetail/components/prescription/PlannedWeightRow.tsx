import { ListRow, Sheet } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSlot } from '@/application/program/changeSlot';
import { changeWeight } from '@/application/session/weightOperations';
import { WeightForm } from '@/components/fields/WeightForm';
import type { Exercise } from '@/domain/model';
import { getIncrementKg, isSameWeight, isWeightUnset } from '@/domain/weight';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { getPlannedValues, type ExercisePlan } from '../../exerciseSubject';

type PlannedWeightRowProps = { exercise: Exercise; plan: ExercisePlan };

/** The weight of the next set. Its caption gives the slot's weight when a logged set keeps that higher. */
export function PlannedWeightRow({ exercise, plan }: PlannedWeightRowProps) {
  const { t } = useTranslation();
  const { formatLoad } = useFormatter();
  const runOperation = useOperation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const values = getPlannedValues(plan);
  const incrementKg = useAppState((state) => getIncrementKg(values, state.settings));
  const { slot, activeExercise } = plan;
  const { loadType } = exercise;

  function saveWeight(weightKg: number) {
    const isSaved = activeExercise
      ? runOperation(changeWeight, activeExercise.id, weightKg)
      : slot && runOperation(changeSlot, slot.id, { weightKg });
    if (isSaved) setIsSheetOpen(false);
  }

  const load = isWeightUnset(values.weightKg, loadType)
    ? t('exerciseDetail.prescription.weightUnset')
    : formatLoad(values.weightKg, loadType);
  const caption =
    slot && !isSameWeight(slot.weightKg, values.weightKg)
      ? t('exerciseDetail.prescription.nextWeight', { weight: formatLoad(slot.weightKg, loadType) })
      : undefined;

  return (
    <>
      <ListRow
        aria-label={t('session.weight.edit', { weight: load })}
        accessibilityHint={caption}
        title={t('training.weight')}
        caption={caption}
        value={load}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={exercise.name} onClose={() => setIsSheetOpen(false)}>
        <WeightForm
          exercise={exercise}
          initialWeightKg={values.weightKg}
          incrementKg={incrementKg}
          onSave={saveWeight}
        />
      </Sheet>
    </>
  );
}
