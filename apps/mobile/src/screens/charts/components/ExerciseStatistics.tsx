import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findBestSetPoint, hasWeightedTopSet, type ExercisePoint } from '@/domain/chartPoints';
import type { LoadType, SetValues } from '@/domain/model';
import { getDisplayWeight, isWeightUnset } from '@/domain/weight';
import { useFormatter } from '@/hooks/useFormatter';
import { useShortDate } from '../useShortDate';
import { ChangeCard } from './ChangeCard';
import { StatisticCard } from './StatisticCard';

type ExerciseStatisticsProps = { points: ExercisePoint[]; loadType: LoadType };

/** The change and the best set of `points`. Both are in reps when there is no weight. */
export function ExerciseStatistics({ points, loadType }: ExerciseStatisticsProps) {
  const { t } = useTranslation();
  const { unit, formatNumber, formatWeightValue } = useFormatter();
  const { formatShortRelativeDate } = useShortDate();
  const bestPoint = findBestSetPoint(points, loadType);
  if (!bestPoint) return null;

  const getRepUnit = (count: number) => t('charts.repUnit', { count });

  function formatSet({ weightKg, reps }: SetValues) {
    if (weightKg === 0) return { value: formatNumber(reps), unit: getRepUnit(reps) };
    const sign = loadType === 'bodyweight' ? '+' : '';
    const weightUnit = loadType === 'assisted' ? t('training.assistance', { weight: unit }) : unit;
    return { value: sign + formatWeightValue(weightKg), unit: `${weightUnit} × ${reps}` };
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {hasWeightedTopSet(points) ? (
        <ChangeCard
          title={t(
            loadType === 'assisted' ? 'charts.series.topSet.assisted' : 'charts.statistic.change',
          )}
          // An exercise's first weight is not an increase.
          points={points.filter(({ topSet }) => !isWeightUnset(topSet.weightKg, loadType))}
          getValue={({ topSet }) => getDisplayWeight(topSet.weightKg, unit)}
          getUnit={() => unit}
        />
      ) : (
        <ChangeCard
          title={t('charts.statistic.change')}
          points={points}
          getValue={(point) => point.bestReps}
          getUnit={getRepUnit}
        />
      )}
      <StatisticCard
        title={t('charts.statistic.bestSet')}
        {...formatSet(bestPoint.topSet)}
        caption={formatShortRelativeDate(bestPoint.localDate)}
      />
    </View>
  );
}
