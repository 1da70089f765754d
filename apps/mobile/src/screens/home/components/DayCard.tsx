import { Icon, PressableCard, Text, useIsNarrowScreen } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_COLORS } from '@/components/dayColors';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { Day } from '@/domain/model';
import { useDayOverview } from '../useDayOverview';

type DayCardProps = { day: Day };

export function DayCard({ day }: DayCardProps) {
  const { t } = useTranslation();
  const overview = useDayOverview(day);
  const isNarrowScreen = useIsNarrowScreen();
  const captions = [
    t('home.countAndAverage', {
      exercises: t('training.exerciseCount', { count: overview.exerciseCount }),
      average: overview.averageText,
    }),
    overview.lastDateText
      ? t('home.lastDoneOn', { date: overview.lastDateText })
      : t('home.notDoneYet'),
  ];

  return (
    <PressableCard
      aria-label={[overview.action.label, ...captions].join(', ')}
      className="flex-row items-center gap-3 p-3 pr-4"
      onPress={overview.action.onPress}
    >
      <ExerciseThumbnail exercise={overview.firstExercise} size={72} />
      <View className="flex-1">
        <Text variant="cardTitle" color={DAY_COLORS[day].text}>
          {overview.name}
        </Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </View>
      {!isNarrowScreen && (
        <View className="size-11 items-center justify-center rounded-full bg-surface-secondary">
          <Icon icon={overview.action.icon} size={18} />
        </View>
      )}
    </PressableCard>
  );
}
