import { Badge, Button, InverseCard, Pressable, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { Day } from '@/domain/model';
import { capitalizeText } from '@/i18n/formatText';
import { useDayOverview } from '../useDayOverview';

const IMAGE_WIDTH_FRACTION = 0.38;
const MAX_IMAGE_SIZE = 170;

type DayFactProps = { value: string; label: string };

function DayFact({ value, label }: DayFactProps) {
  return (
    <View accessible>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

type SuggestedDayCardProps = { day: Day; isRestDay: boolean };

export function SuggestedDayCard({ day, isRestDay }: SuggestedDayCardProps) {
  const { t } = useTranslation();
  const overview = useDayOverview(day);
  const imageSize = Math.min(useSafeAreaFrame().width * IMAGE_WIDTH_FRACTION, MAX_IMAGE_SIZE);
  const scheduleBadge = isRestDay ? 'restDay' : 'nextUp';
  const badge = overview.isActive ? 'inProgress' : scheduleBadge;

  return (
    <InverseCard className="p-0">
      {/* Extends the button's touch area over the card; screen readers use the button. */}
      <Pressable
        accessible={false}
        role="none"
        tabIndex={-1}
        className="px-5 pt-5 pb-4"
        onPress={overview.action.onPress}
      >
        <View className="flex-row">
          <View className="flex-1 items-start pb-3">
            <Badge
              label={t(`home.badge.${badge}`)}
              variant={badge === 'restDay' ? 'neutral' : 'accent'}
              className="bg-surface-tertiary"
            />
            <Text role="heading" variant="display" className="pt-2.5">
              {overview.name}
            </Text>
            <Text variant="caption" color="muted">
              {t(`home.muscles.${day}`)}
            </Text>
          </View>
          <View className="-mt-2 -mr-1">
            <ExerciseThumbnail
              exercise={overview.firstExercise}
              size={imageSize}
              hasBackground={false}
            />
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-5 gap-y-2">
          <DayFact value={String(overview.exerciseCount)} label={t('home.exercises')} />
          <DayFact value={overview.averageText} label={t('home.average')} />
          <DayFact
            value={capitalizeText(overview.lastDateText ?? t('common.noValue'))}
            label={t('home.lastDone')}
          />
        </View>
      </Pressable>
      <Button
        icon={overview.action.icon}
        label={overview.action.label}
        className="mx-5 mb-5"
        onPress={overview.action.onPress}
      />
    </InverseCard>
  );
}
