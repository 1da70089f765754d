import { FONT_FAMILIES, useThemeColor } from '@trisplit/ui';
import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { useFormatter } from '@/hooks/useFormatter';
import type { ChartLayout, ScaledPanel } from '../geometry/chartLayout';

const MAX_DOT_COUNT = 12;
const MAX_THICK_LINE_POINT_COUNT = 40;
const DASH_PATTERN = [3, 5];

type PanelLinesProps = { panel: ScaledPanel; layout: ChartLayout; height: number };

/** The grid, value labels and lines of a panel. Memoized, so that scrubbing does not redraw them. */
export const PanelLines = memo(function PanelLines({
  panel: { series, dashedSeries, referenceValue, domain },
  layout,
  height,
}: PanelLinesProps) {
  const { formatNumber } = useFormatter();
  const seriesColor = useThemeColor(series.color);
  const dashedColor = useThemeColor(dashedSeries?.color ?? 'muted');
  const mutedColor = useThemeColor('muted');
  const gridColor = useThemeColor('separator');

  const rows = layout.drawnPoints.map(({ index, timeMs }) => ({
    time: new Date(timeMs),
    value: series.values[index] ?? null,
    dashedValue: dashedSeries?.values[index] ?? null,
  }));
  const valueCount = rows.filter((row) => row.value !== null).length;
  const isDense = valueCount > MAX_THICK_LINE_POINT_COUNT;
  const solidLine = {
    yKey: 'value',
    color: seriesColor,
    strokeWidth: isDense ? 2 : 3,
    area: true,
    areaFill: { fromOpacity: 0.22, toOpacity: 0 },
  } as const;
  const dashedLine = {
    yKey: 'dashedValue',
    color: dashedColor,
    strokeWidth: isDense ? 1.25 : 2,
    strokeDasharray: isDense ? [2, 2.5] : DASH_PATTERN,
  } as const;

  return (
    <LineChart
      // A mounted `LineChart` updates its value labels a frame late, and never if it renders again
      // within that frame.
      key={[domain.min, domain.max, height].join()}
      data={rows}
      xKey="time"
      series={dashedSeries ? [dashedLine, solidLine] : [solidLine]}
      width={layout.width}
      height={height}
      yDomain={[domain.min, domain.max]}
      yAxisLabelWidth={layout.valueLabelWidth}
      formatYLabel={formatNumber}
      // `LineChart` labels data points, so `TimeAxis` labels calendar dates in its place.
      labelStrategy="hide"
      formatXLabel={() => ''}
      accessibilityLabel={series.label}
      legend={false}
      decimation={false}
      connectNulls
      showHorizontalGridLines
      dots={{ visible: valueCount <= MAX_DOT_COUNT, radius: 3, fill: 'series', strokeWidth: 0 }}
      referenceLines={
        referenceValue === undefined
          ? []
          : [{ y: referenceValue, color: mutedColor, strokeDasharray: DASH_PATTERN }]
      }
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        grid: gridColor,
        mutedText: mutedColor,
        typography: { fontFamily: FONT_FAMILIES.bold, axisLabelSize: 11 },
      }}
    />
  );
});
