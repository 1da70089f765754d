import { Card, SegmentedControl } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { CHART_RANGES, type ChartRange } from '@/domain/chartRange';
import type { ChartPanel } from '../chartPanel';
import type { RangeData } from '../readChart';
import { EmptyPeriod } from './EmptyPeriod';
import { TimeChart } from './TimeChart';

type ChartCardProps = {
  data: RangeData;
  panels: ChartPanel[];
  onRangeChange: (range: ChartRange) => void;
};

/** The chart of a range, or its empty state, over the choice of range. */
export function ChartCard({ data, panels, onRangeChange }: ChartCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      {data.points.length > 0 ? (
        <TimeChart points={data.points} panels={panels} />
      ) : (
        <EmptyPeriod
          hasHistory={data.hasHistory}
          showHistoryLabel={t('charts.empty.showAll')}
          onShowHistory={() => onRangeChange('all')}
        />
      )}
      <SegmentedControl
        aria-label={t('charts.rangeLabel')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`charts.range.${value}`) }))}
        value={data.range}
        onChange={onRangeChange}
      />
    </Card>
  );
}
