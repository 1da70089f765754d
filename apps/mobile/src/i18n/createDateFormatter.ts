import moment from 'moment';
import { countDaysBetween } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import type { Region } from '@/services/Services';
import { i18n } from './i18n';

const DATE_STYLES = {
  /** Fri, 22 Jan 2027 */
  mediumWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 22 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 22 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 22 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 22 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  shortMonth: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** 2027 */
  year: { year: 'numeric' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Creates the functions that format dates in the app's language and the order of `region`. */
export function createDateFormatter(region: Region) {
  const locale = region.regionCode ? `${i18n.language}-${region.regionCode}` : i18n.language;
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: LocalDate, style: DateStyle): string {
    formats[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return formats[style].format(moment.utc(date).toDate());
  }

  /** Returns `today`, `yesterday`, `Mon 18 Jan`, or the date with its year when over 6 months old. */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const ageDays = countDaysBetween(date, today);
    if (ageDays === 0) return i18n.t('common.today');
    if (ageDays === 1) return i18n.t('common.yesterday');
    return formatDate(
      date,
      moment.utc(today).diff(moment.utc(date), 'months') < 6 ? 'medium' : 'withYear',
    );
  }

  // Not cached: a format object keeps the time zone that the device had when it was created.
  function formatTime(time: Date): string {
    const hourCycle = region.uses24HourClock ? 'h23' : 'h12';
    return time.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit', hourCycle });
  }

  return { formatDate, formatRelativeDate, formatTime };
}
