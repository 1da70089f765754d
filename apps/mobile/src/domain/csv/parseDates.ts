import moment from 'moment';
import { isInRange, type Range } from '../limits';
import type { LocalDate } from '../model';
import { convertDigits, resolveMonthNames } from './dateLocales';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type ParsedDate = {
  localDate: LocalDate;
  /** The wall-clock time as milliseconds since the epoch, as if it were UTC. */
  wallClockMs: number;
};

/** The value of a date under each order; undefined where it is invalid. */
export type DateReadings = Record<DateOrder, ParsedDate | undefined>;

type DateTokens = { dateTokens: string[]; time: string; timeFormat: string };

const MAX_DATE_LENGTH = 60;
const YEAR_RANGE: Range = { min: 1970, max: 2999 };
/** Noon stays on its date after a change of time zone. */
const DEFAULT_TIME = { time: '12:00:00', timeFormat: 'H:mm:ss' };
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const SECONDS_PER_DAY = 86_400;
const TIME_SUFFIX =
  /[\st,](午前|午後|上午|下午|오전|오후)?\s?(\d{1,2})(?:[:.h]| h )(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s?(?:([ap])\.?\s?m\.?)?$/;
const AFTERNOON_MARKERS = ['p', '午後', '下午', '오후'];
/** Words between the parts of a date, as in `25 de dic. de 2022 a las 18:00`. */
const FILLER_WORD = /^(de|del|г|р|at|um|à|a|las|às|alle|om|kl|klo)?$/;

const isNumeric = (token: string) => /^\d+$/.test(token);

function convertSerialNumber(text: string): string {
  const dayCount = Number(text.replace(',', '.'));
  return moment
    .utc(SERIAL_NUMBER_EPOCH)
    .add(Math.round(dayCount * SECONDS_PER_DAY), 'seconds')
    .format(Number.isInteger(dayCount) ? 'YYYY-MM-DD' : 'YYYY-MM-DD HH:mm:ss');
}

function tokenizeDate(cell: string): DateTokens {
  const normalizedText = convertDigits(cell.slice(0, MAX_DATE_LENGTH).normalize('NFKC'))
    .toLowerCase()
    .replace(/\s+/g, ' ');
  const text = normalizedText.replace(SERIAL_NUMBER, convertSerialNumber);
  const tokens = text
    .replace(TIME_SUFFIX, '')
    .replace(/[月월]/, '$& ')
    .split(/[\s,./\-\u2010-\u2015年日년일]+|\bd['’]/)
    .filter((token) => !FILLER_WORD.test(token));
  const hasWeekday = tokens.length === 4 && !isNumeric(tokens[0] ?? '');
  const dateTokens = hasWeekday ? tokens.slice(1) : tokens;

  const timeMatch = TIME_SUFFIX.exec(text);
  if (!timeMatch) return { dateTokens, ...DEFAULT_TIME };
  const [, leadingMarker, hours, minutes = '', seconds = '00', trailingMarker] = timeMatch;
  const time = `${Number(hours)}:${minutes}:${seconds}`;
  const marker = leadingMarker ?? trailingMarker;
  if (!marker) return { dateTokens, time, timeFormat: 'H:mm:ss' };
  const meridiem = AFTERNOON_MARKERS.includes(marker) ? 'pm' : 'am';
  return { dateTokens, time: `${time} ${meridiem}`, timeFormat: 'h:mm:ss a' };
}

function readDate(
  { dateTokens, time, timeFormat }: DateTokens,
  monthNumbers: Map<string, number>,
): DateReadings {
  function parseStrictly(year: string, month: string, day: string): ParsedDate | undefined {
    const date = moment.utc(
      `${year}-${monthNumbers.get(month) ?? Number(month)}-${Number(day)} ${time}`,
      `${year.length === 2 ? 'YY' : 'YYYY'}-M-D ${timeFormat}`,
      true,
    );
    if (dateTokens.length !== 3 || !date.isValid() || !isInRange(date.year(), YEAR_RANGE))
      return undefined;
    return { localDate: date.format('YYYY-MM-DD'), wallClockMs: date.valueOf() };
  }
  const createEqualReadings = (date: ParsedDate | undefined) => ({
    dayFirst: date,
    monthFirst: date,
    yearFirst: date,
  });

  const [first = '', second = '', third = ''] = dateTokens;
  if (/^\d{4}$/.test(first)) return createEqualReadings(parseStrictly(first, second, third));
  if (!isNumeric(first)) return createEqualReadings(parseStrictly(third, first, second));
  if (!isNumeric(second)) return createEqualReadings(parseStrictly(third, second, first));
  return {
    dayFirst: parseStrictly(third, second, first),
    monthFirst: parseStrictly(third, first, second),
    yearFirst: parseStrictly(first, second, third),
  };
}

/** Parses all date `cells` of a file together, because they share the language of their months. */
export function parseDates(cells: Set<string>): Map<string, DateReadings> {
  const tokenizedCells = [...cells].map((cell) => ({ cell, tokens: tokenizeDate(cell) }));
  const words = tokenizedCells.flatMap(({ tokens }) =>
    tokens.dateTokens.length === 3 ? tokens.dateTokens.filter((token) => !isNumeric(token)) : [],
  );
  const monthNumbers = resolveMonthNames(new Set(words));
  return new Map(tokenizedCells.map(({ cell, tokens }) => [cell, readDate(tokens, monthNumbers)]));
}

/** Returns the instant of `date` at `utcOffsetMin` or, when that is null, in the device's zone. */
export function getInstant({ wallClockMs }: ParsedDate, utcOffsetMin: number | null): Date {
  const wallClock = moment.utc(wallClockMs);
  return utcOffsetMin === null
    ? moment(wallClock.toArray()).toDate()
    : wallClock.subtract(utcOffsetMin, 'minutes').toDate();
}
