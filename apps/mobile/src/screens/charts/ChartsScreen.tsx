import { Screen, ScreenContent, ScreenHeader, SegmentedControl } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { DayTab } from './components/DayTab';
import { ExerciseTab } from './components/ExerciseTab';
import { MusclesTab } from './components/MusclesTab';
import { CHART_TABS, readChart, type ChartSelection } from './readChart';

export function ChartsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const today = useAppState((state) => state.today);
  const [selection, setSelection] = useState<ChartSelection>({ tab: 'exercise' });
  const chart = useQuery(readChart, selection, today);

  const changeSelection = (changes: Partial<ChartSelection>) =>
    setSelection((current) => ({ ...current, ...changes }));

  const caption = chart
    ? t(`charts.caption.${chart.range}`, {
        workouts: t('charts.workoutCount', {
          count: chart.points.length,
          formattedCount: formatNumber(chart.points.length),
        }),
      })
    : t('charts.caption.muscles');

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Charts')} caption={caption} />
      <ScreenContent>
        <SegmentedControl
          aria-label={t('charts.tabLabel')}
          optionRole="tab"
          options={CHART_TABS.map((value) => ({ value, label: t(`charts.tab.${value}`) }))}
          value={selection.tab}
          onChange={(tab) => changeSelection({ tab })}
        />
        {chart?.tab === 'exercise' && <ExerciseTab chart={chart} onChange={changeSelection} />}
        {chart?.tab === 'day' && <DayTab chart={chart} onChange={changeSelection} />}
        {selection.tab === 'muscles' && <MusclesTab />}
      </ScreenContent>
    </Screen>
  );
}
