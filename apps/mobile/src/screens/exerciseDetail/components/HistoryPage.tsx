import { Icon, PressableCard, Text } from '@trisplit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordBadges } from '@/components/RecordBadges';
import { readExerciseHistoryPage, type ExerciseHistoryEntry } from '@/data/exerciseHistory';
import type { Exercise, LoadType } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { capitalizeText } from '@/i18n/formatText';

type HistoryRowProps = { entry: ExerciseHistoryEntry; loadType: LoadType };

function HistoryRow({ entry, loadType }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatSets, formatWeight } = useFormatter();
  const navigation = useRootNavigation();
  const today = useAppState((state) => state.today);
  const { sessionId, localDate, workingSets, bestOneRepMaxKg, records } = entry;
  return (
    <PressableCard
      className="flex-row items-center gap-2 py-3"
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="captionStrong" color="muted">
            {capitalizeText(formatRelativeDate(localDate, today))}
          </Text>
          {bestOneRepMaxKg !== null && bestOneRepMaxKg > 0 && (
            <Text variant="caption" color="muted">
              {t('exerciseDetail.history.oneRepMax', { weight: formatWeight(bestOneRepMaxKg) })}
            </Text>
          )}
        </View>
        <Text variant="heading">{formatSets(workingSets, loadType)}</Text>
        <RecordBadges records={records} />
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </PressableCard>
  );
}

type HistoryPageProps = { exercise: Exercise; pageIndex: number };

/** One page of the exercise's sessions. It is read only while it is mounted. */
export function HistoryPage({ exercise, pageIndex }: HistoryPageProps) {
  const entries = useQuery(readExerciseHistoryPage, exercise.id, pageIndex);
  return (
    <View className="gap-2.5 px-5 pb-2.5">
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} loadType={exercise.loadType} />
      ))}
    </View>
  );
}
