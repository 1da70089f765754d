import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayPoint } from '@/domain/chartPoints';
import { findMaxBy } from '@/domain/collections';
import { getDisplayWeight } from '@/domain/weight';
import { useFormatter } from '@/hooks/useFormatter';
import { useShortDate } from '../useShortDate';
import { ChangeCard } from './ChangeCard';
import { StatisticCard } from './StatisticCard';

type DayStatisticsProps = { points: DayPoint[] };

/** The change in volume and the best volume among the `points` that have a volume. */
export function DayStatistics({ points }: DayStatisticsProps) {
  const { t } = useTranslation();
  const { unit, formatWeightValue } = useFormatter();
  const { formatShortRelativeDate } = useShortDate();
  const volumePoints = points.filter(({ volumeKg }) => volumeKg > 0);
  // Reversed, so that the earliest of equal volumes is the best, as for the best set.
  const bestPoint = findMaxBy([...volumePoints].reverse(), (point) => point.volumeKg);
  if (!bestPoint) return null;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ChangeCard
        title={t('charts.statistic.change')}
        points={volumePoints}
        getValue={({ volumeKg }) => getDisplayWeight(volumeKg, unit)}
        getUnit={() => unit}
      />
      <StatisticCard
        title={t('charts.statistic.bestVolume')}
        value={formatWeightValue(bestPoint.volumeKg)}
        unit={unit}
        caption={formatShortRelativeDate(bestPoint.localDate)}
      />
    </View>
  );
}
