import { DAY_COLORS } from '@/components/dayColors';
import {
  calculateMean,
  hasWeightedTopSet,
  type DayPoint,
  type ExercisePoint,
} from '@/domain/chartPoints';
import type { Day, LoadType, Unit } from '@/domain/model';
import { getDisplayWeight } from '@/domain/weight';
import { formatDuration } from '@/i18n/formatText';
import { i18n } from '@/i18n/i18n';
import type { ChartPanel, ChartSeries } from './chartPanel';

const convertToMinutes = (durationSec: number) => Math.round(durationSec / 60);

/**
 * An external load with a weight has one panel, with the top set and the estimated 1RM. Otherwise a
 * panel of best reps replaces the 1RM. Added weight and assistance are omitted when always 0.
 */
export function buildExercisePanels(
  points: ExercisePoint[],
  loadType: LoadType,
  unit: Unit,
): ChartPanel[] {
  const hasWeight = hasWeightedTopSet(points);
  const weightSeries: ChartSeries = {
    label: i18n.t(`charts.series.topSet.${loadType}`),
    unit,
    color: hasWeight ? 'accent-text' : 'muted',
    values: points.map(({ topSet }) => getDisplayWeight(topSet.weightKg, unit)),
  };
  const repsSeries: ChartSeries = {
    label: i18n.t('charts.series.bestReps'),
    color: hasWeight ? 'muted' : 'accent-text',
    values: points.map((point) => point.bestReps),
  };

  if (loadType === 'external') {
    if (!hasWeight)
      return [
        { series: weightSeries, note: i18n.t('charts.noWeightLogged') },
        { series: repsSeries },
      ];
    const oneRepMaxSeries: ChartSeries = {
      label: i18n.t('charts.series.oneRepMax'),
      unit,
      color: 'muted',
      values: points.map(({ bestOneRepMaxKg }) =>
        bestOneRepMaxKg === null ? null : getDisplayWeight(bestOneRepMaxKg, unit),
      ),
    };
    return [{ series: weightSeries, dashedSeries: oneRepMaxSeries }];
  }

  if (!hasWeight) return [{ series: repsSeries }];
  const note = loadType === 'assisted' ? i18n.t('charts.lessIsProgress') : undefined;
  return [{ series: weightSeries, note }, { series: repsSeries }];
}

/** Returns the volume panel and the duration panel, which marks the average duration. */
export function buildDayPanels(points: DayPoint[], day: Day, unit: Unit): ChartPanel[] {
  const durationsSec = points.map((point) => point.durationSec);
  const averageDurationSec = calculateMean(durationsSec);
  const volumeSeries: ChartSeries = {
    label: i18n.t('charts.series.volume'),
    unit,
    color: DAY_COLORS[day].text,
    values: points.map(({ volumeKg }) => getDisplayWeight(volumeKg, unit)),
  };
  if (averageDurationSec === null)
    return [{ series: volumeSeries, note: i18n.t('charts.noDurations') }];

  const durationSeries: ChartSeries = {
    label: i18n.t('charts.series.duration'),
    unit: i18n.t('training.minuteUnit'),
    color: 'muted',
    values: durationsSec.map((durationSec) =>
      durationSec === null ? null : convertToMinutes(durationSec),
    ),
  };
  return [
    { series: volumeSeries },
    {
      series: durationSeries,
      note: i18n.t('charts.averageValue', { value: formatDuration(averageDurationSec) }),
      referenceValue: convertToMinutes(averageDurationSec),
    },
  ];
}
