import { Pressable } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { Day, LocalDate } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { DateMarker } from '../DateMarker';

type CalendarDateProps = {
  date: LocalDate;
  /** The day of each session on `date`. */
  days: Day[];
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
};

function getEmptyVariant(date: LocalDate, today: LocalDate) {
  if (date === today) return 'filled';
  return date > today ? 'muted' : 'plain';
}

export function CalendarDate({ date, days, isSelected, isDisabled, onSelect }: CalendarDateProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const longDate = formatDate(date, 'long');
  const dateName = date === today ? t('journal.calendar.today', { date: longDate }) : longDate;
  const dayNames = days.map((day) => t(`training.day.${day}`)).join(', ');
  return (
    <Pressable
      aria-label={`${dateName}: ${dayNames || t('journal.calendar.noWorkout')}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      className="h-11 w-full items-center justify-center"
      onPress={() => onSelect(date)}
    >
      <DateMarker
        date={date}
        days={[...new Set(days)]}
        hasRing={isSelected}
        emptyVariant={getEmptyVariant(date, today)}
      />
    </Pressable>
  );
}
