import type { ChartPoint } from '@/domain/chartPoints';
import type { Formatter } from '@/i18n/getFormatter';
import { i18n } from '@/i18n/i18n';
import { listPanelSeries, type ChartPanel, type ChartSeries } from './chartPanel';
import type { DrawnPoint } from './geometry/chartLayout';

function formatValue(
  value: number | null | undefined,
  { unit }: ChartSeries,
  formatter: Formatter,
) {
  if (typeof value !== 'number') return i18n.t('common.noValue');
  return unit ? `${formatter.formatNumber(value)} ${unit}` : formatter.formatNumber(value);
}

function describeSeries(series: ChartSeries, formatter: Formatter): string {
  const values = series.values.filter((value) => value !== null);
  return i18n.t('charts.summary.series', {
    count: values.length,
    label: series.label,
    first: formatValue(values[0], series, formatter),
    last: formatValue(values.at(-1), series, formatter),
    min: formatValue(Math.min(...values), series, formatter),
    max: formatValue(Math.max(...values), series, formatter),
  });
}

function describePanel(panel: ChartPanel, formatter: Formatter): string[] {
  const sentences = listPanelSeries(panel).map((series) => describeSeries(series, formatter));
  return panel.note ? [...sentences, panel.note] : sentences;
}

/** Returns the screen reader's summary of a chart: its period, and each series' trend and extremes. */
export function describeChart(
  points: ChartPoint[],
  panels: ChartPanel[],
  formatter: Formatter,
): string {
  const [startDate = '', endDate = ''] = [points[0], points.at(-1)].map(
    (point) => point && formatter.formatDate(point.localDate, 'withYear'),
  );
  const period = i18n.t('charts.summary.period', { count: points.length, startDate, endDate });
  const sentences = [period, ...panels.flatMap((panel) => describePanel(panel, formatter))];
  return `${sentences.join('. ')}.`;
}

/** Returns `22 Jan 2027, Top set 72.5 kg, Estimated 1RM 96.5 kg`. */
export function describePoint(
  { localDate, index }: DrawnPoint,
  panels: ChartPanel[],
  formatter: Formatter,
): string {
  const values = panels
    .flatMap(listPanelSeries)
    .map((series) => `${series.label} ${formatValue(series.values[index], series, formatter)}`);
  return [formatter.formatDate(localDate, 'withYear'), ...values].join(', ');
}
