import { Button } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SessionCalendar } from '@/components/calendar/SessionCalendar';
import { readCalendarEntries } from '@/data/sessionsByDate';
import { getMonthStart } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';

type DateFormProps = { initialDate: LocalDate; onSave: (date: LocalDate) => void };

/** The content of a sheet that chooses another date, up to today. */
export function DateForm({ initialDate, onSave }: DateFormProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const [date, setDate] = useState(initialDate);
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const entries = useQuery(readCalendarEntries, monthStart);
  const isChanged = date !== initialDate;
  return (
    <>
      {/* The height of a six-week month, so that the arrows do not move as the month changes. */}
      <View className="min-h-[377px]">
        <SessionCalendar
          monthStart={monthStart}
          entries={entries}
          selectedDate={date}
          maxDate={today}
          onSelectMonth={setMonthStart}
          onSelectDate={setDate}
        />
      </View>
      <Button
        label={
          isChanged
            ? t('journal.session.moveTo', { date: formatDate(date, 'withYear') })
            : t('journal.session.chooseDate')
        }
        disabled={!isChanged}
        onPress={() => onSave(date)}
      />
    </>
  );
}
