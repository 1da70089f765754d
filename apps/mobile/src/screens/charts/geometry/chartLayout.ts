import type { ChartPoint } from '@/domain/chartPoints';
import type { Range } from '@/domain/limits';
import { listPanelSeries, type ChartPanel } from '../chartPanel';
import { decimatePoints } from './decimatePoints';
import { buildTimeTicks, calculatePointTimesMs, getDateTimeMs } from './timeAxis';
import { calculateValueDomain } from './valueAxis';

/** The padding that `LineChart` puts around its plot, without its value labels. */
export const PLOT_PADDING = { top: 16, right: 18, bottom: 12, left: 18 };

/** The width of a value label's digit, with its share of a group separator. */
const DIGIT_WIDTH = 7.5;

/** Maps `value` from `domain` to [0, 1]. A domain of one value maps to 0.5, as in `LineChart`. */
function normalizeValue(value: number, { min, max }: Range): number {
  return min === max ? 0.5 : (value - min) / (max - min);
}

/** Returns the y coordinate of `value` in a panel of `height` whose value axis spans `domain`. */
export function calculateY(value: number, domain: Range, height: number): number {
  const plotHeight = height - PLOT_PADDING.top - PLOT_PADDING.bottom;
  return PLOT_PADDING.top + (1 - normalizeValue(value, domain)) * plotHeight;
}

/** Returns the value domains of `panels`, and the x coordinates of the ticks and the drawn points. */
export function buildChartLayout(points: ChartPoint[], panels: ChartPanel[], width: number) {
  const timesMs = calculatePointTimesMs(points.map((point) => point.localDate));
  const seriesValues = panels.flatMap(listPanelSeries).map((series) => series.values);
  const drawnIndices = decimatePoints(timesMs, seriesValues);

  const scaledPanels = panels.map((panel) => {
    const drawnValues = listPanelSeries(panel).flatMap(({ values }) =>
      drawnIndices.flatMap((index) => values[index] ?? []),
    );
    return { ...panel, domain: calculateValueDomain(drawnValues) };
  });
  const maxDigitCount = Math.max(...scaledPanels.map(({ domain }) => String(domain.max).length));
  const valueLabelWidth = maxDigitCount * DIGIT_WIDTH;

  const plotLeft = PLOT_PADDING.left + valueLabelWidth;
  const plotWidth = width - plotLeft - PLOT_PADDING.right;
  const timeDomain = { min: timesMs[0] ?? 0, max: timesMs.at(-1) ?? 0 };
  const calculateX = (timeMs: number) => plotLeft + normalizeValue(timeMs, timeDomain) * plotWidth;
  const startDate = points[0]?.localDate;
  const endDate = points.at(-1)?.localDate;
  const ticks = startDate && endDate ? buildTimeTicks(startDate, endDate, plotWidth) : [];

  return {
    width,
    valueLabelWidth,
    panels: scaledPanels,
    ticks: ticks.map((tick) => ({ ...tick, x: calculateX(getDateTimeMs(tick.date)) })),
    drawnPoints: drawnIndices.flatMap((index) => {
      const point = points[index];
      const timeMs = timesMs[index] ?? 0;
      return point ? { ...point, index, timeMs, x: calculateX(timeMs) } : [];
    }),
  };
}

export type ChartLayout = ReturnType<typeof buildChartLayout>;

/** A point with its coordinates. `index` selects its entry in `ChartSeries.values`. */
export type DrawnPoint = ChartLayout['drawnPoints'][number];

export type ScaledPanel = ChartLayout['panels'][number];
