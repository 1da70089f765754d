import { useState } from 'react';
import { getYearStart } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { CalendarPager } from './CalendarPager';
import { DateGrid, type DateGridProps } from './DateGrid';
import { DayLegend } from './DayLegend';
import { MonthGrid } from './MonthGrid';

type SessionCalendarProps = DateGridProps & { onSelectMonth: (monthStart: LocalDate) => void };

/** A month of workouts. Its title opens the year view, which jumps to any month. */
export function SessionCalendar({ onSelectMonth, ...gridProps }: SessionCalendarProps) {
  const { monthStart, entries, maxDate } = gridProps;
  /** Null while the dates are shown. */
  const [yearStart, setYearStart] = useState<LocalDate | null>(null);
  const [lastMonthStart, setLastMonthStart] = useState(monthStart);
  if (monthStart !== lastMonthStart) {
    setLastMonthStart(monthStart);
    setYearStart(null);
  }

  if (yearStart) {
    return (
      <CalendarPager
        period="year"
        periodStart={yearStart}
        maxDate={maxDate}
        onChange={setYearStart}
        onTitlePress={() => setYearStart(null)}
      >
        <MonthGrid
          yearStart={yearStart}
          selectedMonthStart={monthStart}
          maxDate={maxDate}
          onSelectMonth={(selectedMonthStart) => {
            setYearStart(null);
            onSelectMonth(selectedMonthStart);
          }}
        />
      </CalendarPager>
    );
  }
  return (
    <CalendarPager
      period="month"
      periodStart={monthStart}
      maxDate={maxDate}
      onChange={onSelectMonth}
      onTitlePress={() => setYearStart(getYearStart(monthStart))}
    >
      <DateGrid {...gridProps} />
      <DayLegend entries={entries} />
    </CalendarPager>
  );
}
