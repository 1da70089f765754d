import { ListCard, Section, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { changeSlot } from '@/application/program/changeSlot';
import { changePrescriptionForToday } from '@/application/session/todayOnlyOperations';
import { RestModeControl } from '@/components/RestModeControl';
import { PLANNED_REPS_RANGE, PLANNED_SETS_RANGE } from '@/domain/limits';
import type { Exercise, Prescription } from '@/domain/model';
import { setRepMax, setRepMin } from '@/domain/repRange';
import { useOperation } from '@/hooks/useOperation';
import { getPlannedValues, type ExercisePlan } from '../../exerciseSubject';
import { CountRow } from './CountRow';
import { IncrementRow } from './IncrementRow';
import { PlannedWeightRow } from './PlannedWeightRow';

function getScopeKey({ slot, activeExercise }: ExercisePlan) {
  if (!slot) return 'todayScope';
  return activeExercise ? 'sessionScope' : 'programScope';
}

type PrescriptionTabProps = { exercise: Exercise; plan: ExercisePlan };

/** The sets, reps, weight, increment and rest mode. Each change is saved at once. */
export function PrescriptionTab({ exercise, plan }: PrescriptionTabProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const values = getPlannedValues(plan);

  function savePrescription(changes: Partial<Prescription>): boolean {
    return plan.slot
      ? runOperation(changeSlot, plan.slot.id, changes)
      : runOperation(changePrescriptionForToday, plan.activeExercise.id, changes);
  }

  return (
    <>
      <ListCard>
        <CountRow
          label={t('exerciseDetail.prescription.sets')}
          sheetTitle={exercise.name}
          value={values.sets}
          range={PLANNED_SETS_RANGE}
          onSave={(sets) => savePrescription({ sets })}
        />
        <CountRow
          label={t('exerciseDetail.prescription.repMin')}
          sheetTitle={exercise.name}
          value={values.repMin}
          range={PLANNED_REPS_RANGE}
          onSave={(repMin) => savePrescription(setRepMin(values, repMin))}
        />
        <CountRow
          label={t('exerciseDetail.prescription.repMax')}
          sheetTitle={exercise.name}
          value={values.repMax}
          range={PLANNED_REPS_RANGE}
          onSave={(repMax) => savePrescription(setRepMax(values, repMax))}
        />
      </ListCard>
      <ListCard>
        <PlannedWeightRow exercise={exercise} plan={plan} />
        <IncrementRow
          sheetTitle={exercise.name}
          incrementKg={values.incrementKg}
          onSave={(incrementKg) => savePrescription({ incrementKg })}
        />
      </ListCard>
      <Section title={t('rest.mode')}>
        <RestModeControl
          value={values.restMode}
          onChange={(restMode) => savePrescription({ restMode })}
        />
      </Section>
      <Text variant="caption" color="muted" className="px-1">
        {t(`exerciseDetail.prescription.${getScopeKey(plan)}`, {
          day: t(`training.day.${plan.day}`),
        })}
      </Text>
    </>
  );
}
