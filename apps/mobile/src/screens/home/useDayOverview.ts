import { useTranslation } from 'react-i18next';
import { readDayStatistics } from '@/data/dayStatistics';
import { readProgramSlots } from '@/data/programSlots';
import type { Day } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { formatDuration } from '@/i18n/formatText';
import { useOpenDay } from './useOpenDay';

/** Returns the texts and the action that both sizes of day card show. */
export function useDayOverview(day: Day) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const isActive = useAppState((state) => state.activeSession?.day === day);
  const slots = useQuery(readProgramSlots, day);
  const { lastDate, averageDurationSec } = useQuery(readDayStatistics, day);
  const openDay = useOpenDay(day);
  const name = t(`training.day.${day}`);

  return {
    name,
    isActive,
    firstExercise: slots[0]?.exercise,
    exerciseCount: slots.length,
    averageText: formatDuration(averageDurationSec),
    lastDateText: lastDate && formatRelativeDate(lastDate, today),
    actionLabel: t(isActive ? 'home.action.resume' : 'home.action.start', { day: name }),
    openDay,
  };
}
