import { useTranslation } from 'react-i18next';
import type { ChartPoint } from '@/domain/chartPoints';
import { useFormatter } from '@/hooks/useFormatter';
import { useShortDate } from '../useShortDate';
import { StatisticCard } from './StatisticCard';

function formatSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

type ChangeCardProps<Point> = {
  title: string;
  points: Point[];
  /** Returns the displayed value, so that the change agrees with the readout. */
  getValue: (point: Point) => number;
  getUnit: (magnitude: number) => string;
};

/** The change from the first to the last of `points`. */
export function ChangeCard<Point extends ChartPoint>({
  title,
  points,
  getValue,
  getUnit,
}: ChangeCardProps<Point>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatShortDate } = useShortDate();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) {
    const caption = t('charts.statistic.noTrend');
    return <StatisticCard title={title} value={t('common.noValue')} caption={caption} />;
  }

  const change = getValue(lastPoint) - getValue(firstPoint);
  return (
    <StatisticCard
      title={title}
      value={formatSign(change) + formatNumber(Math.abs(change))}
      unit={getUnit(Math.abs(change))}
      caption={t('charts.statistic.since', { date: formatShortDate(firstPoint.localDate) })}
    />
  );
}
