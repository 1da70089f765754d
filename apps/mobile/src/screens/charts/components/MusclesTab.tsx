import { Card } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useQuery } from '@/hooks/useQuery';
import { readMuscleWeek } from '../readMuscleWeek';
import { EmptyPeriod } from './EmptyPeriod';
import { MusclesCard } from './MusclesCard';
import { WeekStepper } from './WeekStepper';

export function MusclesTab() {
  const { t } = useTranslation();
  const { firstWeekday } = useAppContext().services.region;
  const today = useAppState((state) => state.today);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const week = useQuery(readMuscleWeek, { selectedDate, today, firstWeekday });
  return (
    <>
      <WeekStepper week={week} today={today} onChange={setSelectedDate} />
      {week.setCount > 0 ? (
        <MusclesCard muscleSetCounts={week.muscleSetCounts} />
      ) : (
        <Card>
          <EmptyPeriod
            hasHistory={week.hasHistory}
            showHistoryLabel={t('charts.empty.showLatestWeek')}
            onShowHistory={() => setSelectedDate(undefined)}
          />
        </Card>
      )}
    </>
  );
}
