import type { LocalDate } from '../model';
import { DATE_ORDERS, type DateOrder, type DateReadings } from './parseDates';

/** A date of the file whose day depends on the order. */
export type AmbiguousDate = {
  text: string;
  options: { dateOrder: DateOrder; localDate: LocalDate }[];
};

export type DateOrderDetection = {
  /** Null when only the user can tell. */
  dateOrder: DateOrder | null;
  /** Null when the dates prove their order. */
  ambiguousDate: AmbiguousDate | null;
};

function measureOrder(dates: Map<string, DateReadings>, dateOrder: DateOrder) {
  const timesMs = [...dates.values()]
    .flatMap((readings) => readings[dateOrder]?.wallClockMs ?? [])
    .sort((first, second) => first - second);
  const spanMs = (timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0);
  return { dateOrder, validCount: timesMs.length, spanMs };
}

/** Returns the orders under which most of `dates` are valid. */
function findPossibleOrders(dates: Map<string, DateReadings>): DateOrder[] {
  const dayFirst = measureOrder(dates, 'dayFirst');
  const monthFirst = measureOrder(dates, 'monthFirst');
  const yearFirst = measureOrder(dates, 'yearFirst');
  // `25.12.22` is also valid year first, but days read as years spread a history over decades.
  const candidates =
    yearFirst.spanMs < dayFirst.spanMs ? [dayFirst, monthFirst, yearFirst] : [dayFirst, monthFirst];
  const maxValidCount = Math.max(...candidates.map(({ validCount }) => validCount));
  return candidates
    .filter(({ validCount }) => validCount === maxValidCount)
    .map(({ dateOrder }) => dateOrder);
}

/** Returns the order that `dates` prove, or else the first date that depends on the order. */
export function detectDateOrder(dates: Map<string, DateReadings>): DateOrderDetection {
  const possibleOrders = findPossibleOrders(dates);
  for (const [text, readings] of dates) {
    const options = possibleOrders.flatMap((dateOrder) => {
      const localDate = readings[dateOrder]?.localDate;
      return localDate ? { dateOrder, localDate } : [];
    });
    if (new Set(options.map(({ localDate }) => localDate)).size > 1) {
      const isDayFirstLikely = /^\d+\./.test(text) && !possibleOrders.includes('yearFirst');
      return { dateOrder: isDayFirstLikely ? 'dayFirst' : null, ambiguousDate: { text, options } };
    }
  }
  return { dateOrder: possibleOrders[0] ?? DATE_ORDERS[0], ambiguousDate: null };
}
