import { Button, ListCard, Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { changeSlot } from '@/application/program/changeSlot';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { readProgramSlots, type ProgramSlotDetail } from '@/data/programSlots';
import type { SessionDetail } from '@/domain/model';
import { isSameWeight } from '@/domain/weight';
import { getExerciseTargets, suggestWeightIncrease } from '@/domain/weightSuggestions';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useQuery } from '@/hooks/useQuery';

type IncreaseRowProps = { slot: ProgramSlotDetail; fromKg: number; toKg: number };

function IncreaseRow({ slot, fromKg, toKg }: IncreaseRowProps) {
  const { t } = useTranslation();
  const { unit, formatExactWeight, formatLoad, formatWeightChangeValue } = useFormatter();
  const runOperation = useOperation();
  const { exercise, repMax } = slot;
  const saveWeight = (weightKg: number) => runOperation(changeSlot, slot.id, { weightKg });

  if (isSameWeight(slot.weightKg, toKg)) {
    return (
      <ExerciseRow
        exercise={exercise}
        caption={t('guidance.increase.applied', { load: formatLoad(toKg, exercise.loadType) })}
        trailing={
          <Button
            aria-label={t('guidance.increase.undo', { exercise: exercise.name })}
            label={t('common.undo')}
            variant="soft"
            size="medium"
            onPress={() => saveWeight(fromKg)}
          />
        }
      />
    );
  }
  return (
    <ExerciseRow
      exercise={exercise}
      caption={t('guidance.increase.reason', { reps: t('training.repCount', { count: repMax }) })}
      trailing={
        <Button
          aria-label={t(toKg > fromKg ? 'session.weight.increase' : 'session.weight.decrease', {
            exercise: exercise.name,
            increment: formatExactWeight(Math.abs(toKg - fromKg)),
          })}
          label={`${formatWeightChangeValue(toKg - fromKg)} ${unit}`}
          variant="secondary"
          size="medium"
          onPress={() => saveWeight(toKg)}
        />
      }
    />
  );
}

type ReadyForMoreSectionProps = { session: SessionDetail };

/** Offers the weight increases that `session` earned for the exercises of its day's program. */
export function ReadyForMoreSection({ session }: ReadyForMoreSectionProps) {
  const { t } = useTranslation();
  const settings = useAppState((state) => state.settings);
  const slots = useQuery(readProgramSlots, session.day);
  const increases = session.exercises.flatMap(({ exerciseId, weightKg, workingSets }) => {
    const slot = slots.find((candidate) => candidate.exerciseId === exerciseId);
    if (!slot) return [];
    // The weight at Finish keeps the row in the list after its increase is applied to the slot.
    const targets = getExerciseTargets({ ...slot, weightKg }, settings);
    const toKg = suggestWeightIncrease(targets, workingSets);
    return toKg === null ? [] : { slot, fromKg: weightKg, toKg };
  });
  if (increases.length === 0) return null;

  return (
    <Section title={t('guidance.increase.title')}>
      <ListCard>
        {increases.map((increase) => (
          <IncreaseRow key={increase.slot.id} {...increase} />
        ))}
      </ListCard>
    </Section>
  );
}
