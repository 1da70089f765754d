import { Icon, ListCard, Section } from '@trisplit/ui';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { readSessionRecords } from '@/data/sessionDetails';
import { groupBy } from '@/domain/collections';
import type { PersonalRecord, SessionDetail } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';

type RecordsSectionProps = { session: SessionDetail };

export function RecordsSection({ session }: RecordsSectionProps) {
  const { t } = useTranslation();
  const { formatRecordValue } = useFormatter();
  const records = useQuery(readSessionRecords, session.id);
  if (records.length === 0) return null;

  const recordsByExercise = groupBy(records, (record) => record.sessionExerciseId);
  const describeRecord = (record: PersonalRecord) =>
    `${t(`records.metric.${record.metric}`)} ${formatRecordValue(record)}`;
  return (
    <Section title={t('records.title', { count: records.length })}>
      <ListCard>
        {session.exercises
          .filter(({ id }) => recordsByExercise.has(id))
          .map(({ id, exercise }) => (
            <ExerciseRow
              key={id}
              exercise={exercise}
              caption={recordsByExercise.get(id)?.map(describeRecord).join('\n')}
              trailing={<Icon icon={Trophy} color="accent-text" />}
            />
          ))}
      </ListCard>
    </Section>
  );
}
