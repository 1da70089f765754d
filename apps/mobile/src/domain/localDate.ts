import moment from 'moment';
import { createIndices } from './collections';
import type { LocalDate } from './model';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Returns the calendar date of `time` in the device's current time zone. */
export function getLocalDate(time: Date): LocalDate {
  return moment(time).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** Adds calendar months. A day that the resulting month lacks becomes its last day. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return moment.utc(date).startOf('month').format(LOCAL_DATE_FORMAT);
}

export function getYearStart(date: LocalDate): LocalDate {
  return moment.utc(date).startOf('year').format(LOCAL_DATE_FORMAT);
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

/** Returns the seven dates of the week that contains `date`. `firstWeekday` 0 is Sunday. */
export function getWeekDates(date: LocalDate, firstWeekday: number): LocalDate[] {
  const dateIndex = (moment.utc(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return createIndices(DAYS_PER_WEEK).map((index) => addDays(date, index - dateIndex));
}

export function getNextMidnight(time: Date): Date {
  return moment(time).add(1, 'day').startOf('day').toDate();
}
