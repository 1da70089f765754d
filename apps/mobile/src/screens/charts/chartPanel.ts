import type { TextColor } from '@trisplit/ui';

export type ChartSeries = {
  label: string;
  unit?: string;
  color: TextColor;
  /** One value per point, in `unit` and rounded as displayed. Null where it is unknown. */
  values: (number | null)[];
};

/** The series that share one value axis. A chart stacks its panels over one time axis. */
export type ChartPanel = {
  /** Drawn as a solid line over a gradient area. */
  series: ChartSeries;
  dashedSeries?: ChartSeries;
  /** Shown above the panel. */
  note?: string;
  /** Drawn as a horizontal line. */
  referenceValue?: number;
};

export function listPanelSeries({ series, dashedSeries }: ChartPanel): ChartSeries[] {
  return dashedSeries ? [series, dashedSeries] : [series];
}
