import { Icon, ListCard, ListRow, Section, Text } from '@trisplit/ui';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readCurrentRecords } from '@/data/records';
import type { Exercise } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { capitalizeText } from '@/i18n/formatText';

type RecordsCardProps = { exercise: Exercise };

/** The exercise's best values. Each row opens the session that first reached its value. */
export function RecordsCard({ exercise }: RecordsCardProps) {
  const { t } = useTranslation();
  const { formatRecordValue, formatRelativeDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useAppState((state) => state.today);
  const records = useQuery(readCurrentRecords, exercise.id, exercise.loadType);
  if (records.length === 0) return null;

  return (
    <View className="px-5 pb-2.5">
      <Section title={t('records.title', { count: records.length })}>
        <ListCard>
          {records.map((record) => (
            <ListRow
              key={record.metric}
              leading={<Icon icon={Trophy} color="accent-text" />}
              title={t(`records.metric.${record.metric}`)}
              caption={capitalizeText(formatRelativeDate(record.localDate, today))}
              trailing={<Text variant="subtitle">{formatRecordValue(record)}</Text>}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: record.sessionId })}
            />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}
