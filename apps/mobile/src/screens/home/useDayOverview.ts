import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { readDayStatistics } from '@/data/dayStatistics';
import { readProgramSlots } from '@/data/programSlots';
import type { Day } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatDuration } from '@/i18n/formatText';
import { useOpenDay } from './useOpenDay';

/** Returns the texts and the action that both sizes of day card show. */
export function useDayOverview(day: Day) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useAppState((state) => state.today);
  const isActive = useAppState((state) => state.activeSession?.day === day);
  const slots = useQuery(readProgramSlots, day);
  const { lastDate, averageDurationSec } = useQuery(readDayStatistics, day);
  const openDay = useOpenDay(day);
  const name = t(`training.day.${day}`);

  const action =
    slots.length === 0 && !isActive
      ? {
          icon: Plus,
          label: t('home.action.addExercises', { day: name }),
          onPress: () => navigation.navigate('Tabs', { screen: 'Program', params: { day } }),
        }
      : {
          icon: Play,
          label: t(isActive ? 'home.action.resume' : 'home.action.start', { day: name }),
          onPress: openDay,
        };

  return {
    name,
    isActive,
    firstExercise: slots[0]?.exercise,
    exerciseCount: slots.length,
    averageText: formatDuration(averageDurationSec),
    lastDateText: lastDate && formatRelativeDate(lastDate, today),
    action,
  };
}
