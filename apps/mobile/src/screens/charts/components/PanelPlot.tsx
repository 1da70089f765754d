import { useThemeColor, type TextColor } from '@trisplit/ui';
import { View } from 'react-native';
import { listPanelSeries } from '../chartPanel';
import {
  calculateY,
  PLOT_PADDING,
  type ChartLayout,
  type DrawnPoint,
  type ScaledPanel,
} from '../geometry/chartLayout';
import { PanelLines } from './PanelLines';

type CursorDotProps = { x: number; y: number; color: TextColor };

function CursorDot({ x, y, color }: CursorDotProps) {
  const backgroundColor = useThemeColor(color);
  return (
    <View
      testID="chart-cursor-dot"
      className="absolute -m-[7px] size-3.5 rounded-full border-2 border-surface"
      style={{ left: x, top: y, backgroundColor }}
    />
  );
}

type PanelPlotProps = {
  panel: ScaledPanel;
  layout: ChartLayout;
  height: number;
  selectedPoint: DrawnPoint;
};

/** A panel's lines under the cursor that marks `selectedPoint`. */
export function PanelPlot({ panel, layout, height, selectedPoint: { index, x } }: PanelPlotProps) {
  return (
    <View>
      <PanelLines panel={panel} layout={layout} height={height} />
      <View
        className="absolute w-px bg-foreground/20"
        style={{ left: x - 0.5, top: PLOT_PADDING.top, bottom: PLOT_PADDING.bottom }}
      />
      {listPanelSeries(panel)
        .reverse()
        .map(({ label, color, values }) => {
          const value = values[index] ?? null;
          if (value === null) return null;
          const y = calculateY(value, panel.domain, height);
          return <CursorDot key={label} x={x} y={y} color={color} />;
        })}
    </View>
  );
}
