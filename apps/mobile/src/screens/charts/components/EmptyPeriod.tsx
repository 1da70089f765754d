import { Button, EmptyState } from '@trisplit/ui';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type EmptyPeriodProps = {
  /** Whether another period has data. Without any, the button leads to Home. */
  hasHistory: boolean;
  showHistoryLabel: string;
  onShowHistory: () => void;
};

export function EmptyPeriod({ hasHistory, showHistoryLabel, onShowHistory }: EmptyPeriodProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon={ChartLine}
      title={t('charts.empty.title')}
      message={t(hasHistory ? 'charts.empty.otherPeriods' : 'charts.empty.noHistory')}
      className="min-h-[266px] justify-center px-0 py-4"
    >
      {hasHistory ? (
        <Button label={showHistoryLabel} variant="soft" size="medium" onPress={onShowHistory} />
      ) : (
        <Button
          label={t('charts.empty.startWorkout')}
          size="medium"
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      )}
    </EmptyState>
  );
}
