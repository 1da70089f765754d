import { Badge, ListCard, Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import type { SessionDetail } from '@/domain/model';
import { isWeightIncrease } from '@/domain/weight';
import { useFormatter } from '@/hooks/useFormatter';

type WeightIncreasesSectionProps = { session: SessionDetail };

export function WeightIncreasesSection({ session }: WeightIncreasesSectionProps) {
  const { t } = useTranslation();
  const { unit, formatWeight, formatWeightValue, formatWeightChangeValue } = useFormatter();
  const increases = session.exercises.filter(({ startingWeightKg, weightKg, exercise }) =>
    isWeightIncrease(startingWeightKg, weightKg, exercise.loadType),
  );
  if (increases.length === 0) return null;

  return (
    <Section title={t('summary.weightIncreases')}>
      <ListCard>
        {increases.map(({ id, exercise, startingWeightKg, weightKg }) => (
          <ExerciseRow
            key={id}
            exercise={exercise}
            caption={`${formatWeightValue(startingWeightKg)} → ${formatWeight(weightKg)}`}
            trailing={
              <Badge label={`${formatWeightChangeValue(weightKg - startingWeightKg)} ${unit}`} />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
