import { Badge, Icon, PressableCard, Separator, Text } from '@trisplit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_COLORS } from '@/components/dayColors';
import { readSessionRecords } from '@/data/sessionDetails';
import { listPerformedExercises } from '@/domain/finishedSession';
import type { SessionDetail } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { formatDuration, formatExerciseName } from '@/i18n/formatText';

const PREVIEW_EXERCISE_COUNT = 3;

type SessionCardProps = { session: SessionDetail; onPress: () => void };

export function SessionCard({ session, onPress }: SessionCardProps) {
  const { t } = useTranslation();
  const { formatSets, formatWeight } = useFormatter();
  const recordCount = useQuery(readSessionRecords, session.id).length;
  const recordsLabel = t('records.count', { count: recordCount });
  const { day, durationSec, workingSetCount, volumeKg } = session;
  const exercises = listPerformedExercises(session);
  const hiddenExerciseCount = exercises.length - PREVIEW_EXERCISE_COUNT;
  const dayName = t(`training.day.${day}`);
  const statistics = [
    ...(durationSec === null ? [] : [formatDuration(durationSec)]),
    t('training.setCount', { count: workingSetCount }),
    ...(volumeKg === 0 ? [] : [formatWeight(volumeKg)]),
  ];

  return (
    <PressableCard
      aria-label={[dayName, ...statistics, ...(recordCount > 0 ? [recordsLabel] : [])].join(', ')}
      className="gap-2.5"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="cardTitle" color={DAY_COLORS[day].text}>
              {dayName}
            </Text>
            {recordCount > 0 && <Badge icon={Trophy} label={recordsLabel} />}
          </View>
          <Text variant="caption" color="muted">
            {statistics.join(' · ')}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </View>
      <Separator />
      {exercises.slice(0, PREVIEW_EXERCISE_COUNT).map(({ id, exercise, workingSets }) => (
        <View key={id} className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" className="max-w-full" numberOfLines={1}>
            {formatExerciseName(exercise)}
          </Text>
          <Text variant="caption" color="muted" className="max-w-full" numberOfLines={1}>
            {workingSets.length > 0
              ? formatSets(workingSets, exercise.loadType)
              : t('journal.set.warmupOnly')}
          </Text>
        </View>
      ))}
      {hiddenExerciseCount > 0 && (
        <Text variant="caption" color="muted">
          {t('journal.moreExercises', { count: hiddenExerciseCount })}
        </Text>
      )}
    </PressableCard>
  );
}
