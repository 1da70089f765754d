import moment from 'moment';
import { groupBy } from '@/domain/collections';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthStart,
  MONTHS_PER_YEAR,
} from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';

const MS_PER_DAY = 86_400_000;
const DAYS_PER_UNIT = { day: 1, month: 30 };

/** In ascending order. `labelWidth` is the width that a label needs at the largest text size. */
const TICK_INTERVALS = (
  [
    { unit: 'day', unitCounts: [1, 2, 3, 7, 14], dateStyle: 'dayMonth', labelWidth: 50 },
    { unit: 'month', unitCounts: [1, 2], dateStyle: 'shortMonth', labelWidth: 34 },
    { unit: 'month', unitCounts: [3, 6], dateStyle: 'shortMonthYear', labelWidth: 68 },
    { unit: 'month', unitCounts: [12, 24, 60, 120, 600], dateStyle: 'year', labelWidth: 42 },
  ] as const
).flatMap(({ unitCounts, ...format }) => unitCounts.map((unitCount) => ({ ...format, unitCount })));

type TickInterval = (typeof TICK_INTERVALS)[number];

type TimeTick = Pick<TickInterval, 'dateStyle'> & { date: LocalDate };

/** Returns the UTC midnight of `date`, which does not depend on the device's time zone. */
export function getDateTimeMs(date: LocalDate): number {
  // This runs once per point, so it avoids allocating a moment object.
  return Date.parse(date);
}

/** Returns an increasing time for each of the sorted `dates`. Equal dates divide their day evenly. */
export function calculatePointTimesMs(dates: LocalDate[]): number[] {
  return [...groupBy(dates, (date) => date).values()].flatMap((equalDates) =>
    equalDates.map((date, index) => getDateTimeMs(date) + (MS_PER_DAY * index) / equalDates.length),
  );
}

/** Day ticks count from `startDate`. Month ticks count from the start of its century. */
function listTickDates(startDate: LocalDate, endDate: LocalDate, interval: TickInterval) {
  const { unit, unitCount } = interval;
  const addUnits = unit === 'day' ? addDays : addMonths;
  const start = moment.utc(startDate);
  const monthOffset = ((start.year() % 100) * MONTHS_PER_YEAR + start.month()) % unitCount;
  const originDate = unit === 'day' ? startDate : addMonths(getMonthStart(startDate), -monthOffset);

  const dates: LocalDate[] = [];
  for (let date = originDate; date <= endDate; date = addUnits(date, unitCount)) {
    if (date >= startDate) dates.push(date);
  }
  return dates;
}

/** Returns the ticks of the shortest calendar interval whose labels fit in `axisWidth`. */
export function buildTimeTicks(
  startDate: LocalDate,
  endDate: LocalDate,
  axisWidth: number,
): TimeTick[] {
  const dayWidth = axisWidth / countDaysBetween(startDate, endDate);
  const interval = TICK_INTERVALS.find(
    ({ unit, unitCount, labelWidth }) => unitCount * DAYS_PER_UNIT[unit] * dayWidth >= labelWidth,
  );
  if (!interval) return [];
  const { dateStyle } = interval;
  return listTickDates(startDate, endDate, interval).map((date) => ({ date, dateStyle }));
}
