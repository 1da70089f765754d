import { Icon, Pressable, Statistic, Text, useIsNarrowScreen, useThemeColor } from '@trisplit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { useFormatter } from '@/hooks/useFormatter';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { listPanelSeries, type ChartPanel, type ChartSeries } from '../chartPanel';
import type { DrawnPoint } from '../geometry/chartLayout';
import { useShortDate } from '../useShortDate';

type SeriesValueProps = { series: ChartSeries; index: number; isDashed: boolean };

function SeriesValue({ series, index, isDashed }: SeriesValueProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const backgroundColor = useThemeColor(series.color);
  const value = series.values[index] ?? null;
  const dash = <View className="h-[3px] flex-1 rounded-full" style={{ backgroundColor }} />;
  return (
    <View>
      <View className="flex-row items-center gap-1">
        <View className="w-2.5 flex-row gap-0.5">
          {dash}
          {isDashed && dash}
        </View>
        <Text variant="captionStrong" color={series.color}>
          {series.label}
        </Text>
      </View>
      {value === null ? (
        <Statistic value={t('common.noValue')} />
      ) : (
        <Statistic value={formatNumber(value)} unit={series.unit} />
      )}
    </View>
  );
}

type ChartReadoutProps = { panels: ChartPanel[]; point: DrawnPoint; description: string };

/** The legend, with the date and values of `point`. Pressing it opens the point's session. */
export function ChartReadout({ panels, point, description }: ChartReadoutProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { needsYear } = useShortDate();
  const navigation = useRootNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { sessionId, localDate, index } = point;
  return (
    <Pressable
      aria-label={t('charts.openWorkout', { description })}
      className={isNarrowScreen ? 'flex-col-reverse gap-1' : 'flex-row gap-2'}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    >
      <View
        className={twJoin(
          'flex-row flex-wrap justify-between gap-x-2',
          !isNarrowScreen && 'flex-1',
        )}
      >
        {panels.flatMap((panel) =>
          listPanelSeries(panel).map((series) => (
            <SeriesValue
              key={series.label}
              series={series}
              index={index}
              isDashed={series === panel.dashedSeries}
            />
          )),
        )}
      </View>
      <View className={twJoin('min-w-18 flex-row gap-0.5', !isNarrowScreen && 'justify-end')}>
        <Text variant="captionStrong" className="text-right">
          {formatDate(localDate, 'dayMonth')}
          {needsYear(localDate) && (isNarrowScreen ? ' ' : '\n') + formatDate(localDate, 'year')}
        </Text>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </View>
    </Pressable>
  );
}
