import { Card, IconButton, Text } from '@trisplit/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, countDaysBetween } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import type { MuscleWeek } from '../readMuscleWeek';
import { useShortDate } from '../useShortDate';

type WeekStepperProps = {
  week: MuscleWeek;
  today: LocalDate;
  /** Called with a date in the previous or the next week. */
  onChange: (date: LocalDate) => void;
};

export function WeekStepper({ week, today, onChange }: WeekStepperProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatShortDate } = useShortDate();
  const { startDate, endDate, setCount } = week;
  const isCurrentWeek = endDate >= today;
  const ageWeeks = isCurrentWeek ? 0 : Math.ceil(countDaysBetween(endDate, today) / 7);
  return (
    <Card className="flex-row items-center gap-1 p-[9px]">
      <IconButton
        icon={ChevronLeft}
        aria-label={t('charts.muscles.previousWeek')}
        onPress={() => onChange(addDays(startDate, -1))}
      />
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="heading" className="text-center">
          {t('charts.muscles.weekAge', { count: ageWeeks })}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {t('charts.muscles.weekCaption', {
            startDate: formatDate(startDate, 'dayMonth'),
            endDate: formatShortDate(endDate),
            sets: t('training.setCount', { count: setCount }),
          })}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        aria-label={t('charts.muscles.nextWeek')}
        disabled={isCurrentWeek}
        onPress={() => onChange(addDays(endDate, 1))}
      />
    </Card>
  );
}
