import { Card, EmptyState, Text } from '@trisplit/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/model';
import { HistoryPage } from './HistoryPage';
import { RecordsCard } from './RecordsCard';

type HistoryTabProps = { exercise: Exercise; sessionCount: number };

/** The records and the first page of the exercise's history, or its empty state. */
export function HistoryTab({ exercise, sessionCount }: HistoryTabProps) {
  const { t } = useTranslation();
  if (sessionCount === 0) {
    return (
      <Card className="mx-5">
        <EmptyState
          icon={CalendarDays}
          title={t('exerciseDetail.history.emptyTitle')}
          message={t('exerciseDetail.history.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      {sessionCount > 1 && <RecordsCard exercise={exercise} />}
      <Text role="heading" variant="section" color="muted" className="px-6 pt-2 pb-2.5">
        {t('training.workoutCount', { count: sessionCount })}
      </Text>
      <HistoryPage exercise={exercise} pageIndex={0} />
    </>
  );
}
