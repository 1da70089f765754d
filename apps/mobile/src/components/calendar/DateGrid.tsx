import { Text } from '@trisplit/ui';
import { createContext, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import type { CalendarEntry } from '@/data/sessionsByDate';
import { getWeekDates } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { CalendarDate } from './CalendarDate';

// `Calendar` reads its theme only on mount, so every colour and font is set in the custom components.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

export type DateGridProps = {
  monthStart: LocalDate;
  /** The finished sessions of the month. */
  entries: CalendarEntry[];
  selectedDate: LocalDate | undefined;
  /** Later dates are disabled. */
  maxDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

/** `Calendar` passes no custom props to its `dayComponent`. */
const DateGridContext = createContext<DateGridProps | null>(null);

type DateCellProps = { date?: DateData };

function DateCell({ date: dateData }: DateCellProps) {
  const grid = use(DateGridContext);
  if (!grid || !dateData) return null;

  const date = dateData.dateString;
  return (
    <CalendarDate
      date={date}
      days={grid.entries.filter(({ localDate }) => localDate === date).map(({ day }) => day)}
      isSelected={date === grid.selectedDate}
      isDisabled={grid.maxDate !== undefined && date > grid.maxDate}
      onSelect={grid.onSelectDate}
    />
  );
}

function WeekdayRow() {
  const { firstWeekday } = useAppContext().services.region;
  const { formatDate } = useFormatter();
  const today = useAppState((state) => state.today);
  return (
    <View aria-hidden className="flex-row py-1">
      {getWeekDates(today, firstWeekday).map((date) => (
        <Text key={date} variant="small" color="muted" className="flex-1 text-center">
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </View>
  );
}

/** The dates of one month, coloured by their workouts. */
export function DateGrid(props: DateGridProps) {
  const { firstWeekday } = useAppContext().services.region;
  return (
    <DateGridContext value={props}>
      <Calendar
        key={props.monthStart}
        current={props.monthStart}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={DateCell}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </DateGridContext>
  );
}
