import { ListCard, Section } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import type { SessionDetail } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';

type CompletedSetsSectionProps = { session: SessionDetail };

export function CompletedSetsSection({ session }: CompletedSetsSectionProps) {
  const { t } = useTranslation();
  const { formatSets } = useFormatter();
  return (
    <Section title={t('summary.setsDone')}>
      <ListCard>
        {session.exercises
          .filter(({ isCounted }) => isCounted)
          .map(({ id, exercise, workingSets }) => (
            <ExerciseRow
              key={id}
              exercise={exercise}
              caption={formatSets(workingSets, exercise.loadType)}
            />
          ))}
      </ListCard>
    </Section>
  );
}
