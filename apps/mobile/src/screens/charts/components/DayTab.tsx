import { useFormatter } from '@/hooks/useFormatter';
import { buildDayPanels } from '../buildPanels';
import type { ChartSelection, DayChart } from '../readChart';
import { ChartCard } from './ChartCard';
import { DayPills } from './DayPills';
import { DayStatistics } from './DayStatistics';

type DayTabProps = { chart: DayChart; onChange: (changes: Partial<ChartSelection>) => void };

export function DayTab({ chart, onChange }: DayTabProps) {
  const { unit } = useFormatter();
  return (
    <>
      <DayPills day={chart.day} onChange={(day) => onChange({ day })} />
      <ChartCard
        data={chart}
        panels={buildDayPanels(chart.points, chart.day, unit)}
        onRangeChange={(range) => onChange({ range })}
      />
      <DayStatistics points={chart.points} />
    </>
  );
}
