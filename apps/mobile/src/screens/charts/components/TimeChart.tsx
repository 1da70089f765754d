import { Text } from '@trisplit/ui';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ChartPoint } from '@/domain/chartPoints';
import { findMaxBy } from '@/domain/collections';
import { useFormatter } from '@/hooks/useFormatter';
import type { ChartPanel } from '../chartPanel';
import { describeChart, describePoint } from '../describeChart';
import { buildChartLayout } from '../geometry/chartLayout';
import { usePanelSize } from '../usePanelSize';
import { useScrubGesture } from '../useScrubGesture';
import { ChartReadout } from './ChartReadout';
import { PanelPlot } from './PanelPlot';
import { TimeAxis } from './TimeAxis';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type PanelHeaderProps = { title: string | undefined; note: string | undefined };

function PanelHeader({ title, note }: PanelHeaderProps) {
  if (!title && !note) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-2.5 pt-2.5">
      {title && (
        <Text variant="section" color="muted">
          {title}
        </Text>
      )}
      {note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

type TimeChartProps = { points: ChartPoint[]; panels: ChartPanel[] };

/** A readout over stacked panels that share a time axis and a selected point, at first the latest. */
export function TimeChart({ points, panels }: TimeChartProps) {
  const formatter = useFormatter();
  const { width, height } = usePanelSize(panels.length);
  const layout = useMemo(() => buildChartLayout(points, panels, width), [points, panels, width]);
  const summary = useMemo(
    () => describeChart(points, panels, formatter),
    [points, panels, formatter],
  );

  const { drawnPoints } = layout;
  const [selectedSessionId, setSelectedSessionId] = useState<string>();
  const selectPoint = (point: ChartPoint | undefined) => {
    // Storing no id for the latest point lets the selection follow a newly finished session.
    if (point) setSelectedSessionId(point === drawnPoints.at(-1) ? undefined : point.sessionId);
  };
  const scrubGesture = useScrubGesture((x) =>
    selectPoint(findMaxBy(drawnPoints, (point) => -Math.abs(point.x - x))),
  );
  const selectedPoint =
    drawnPoints.find((point) => point.sessionId === selectedSessionId) ?? drawnPoints.at(-1);
  if (!selectedPoint) return null;

  const pointDescription = describePoint(selectedPoint, panels, formatter);
  return (
    <View>
      <ChartReadout panels={panels} point={selectedPoint} description={pointDescription} />
      <View className="-mx-2.5">
        <GestureDetector gesture={scrubGesture}>
          <View
            accessible
            // `role="slider"` does not set the trait that enables VoiceOver's swipe actions.
            accessibilityRole="adjustable"
            aria-label={summary}
            aria-valuetext={pointDescription}
            accessibilityActions={STEP_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              const step = nativeEvent.actionName === 'increment' ? 1 : -1;
              selectPoint(drawnPoints[drawnPoints.indexOf(selectedPoint) + step]);
            }}
          >
            <View aria-hidden className="pointer-events-none">
              {layout.panels.map((panel, index) => (
                <View key={panel.series.label}>
                  <PanelHeader
                    title={index > 0 ? panel.series.label : undefined}
                    note={panel.note}
                  />
                  <PanelPlot
                    panel={panel}
                    layout={layout}
                    height={height}
                    selectedPoint={selectedPoint}
                  />
                </View>
              ))}
              <TimeAxis ticks={layout.ticks} />
            </View>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}
