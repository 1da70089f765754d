import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/bg';
import 'moment/locale/ca';
import 'moment/locale/cs';
import 'moment/locale/da';
import 'moment/locale/de';
import 'moment/locale/el';
import 'moment/locale/es';
import 'moment/locale/fi';
import 'moment/locale/fr';
import 'moment/locale/he';
import 'moment/locale/hi';
import 'moment/locale/hu';
import 'moment/locale/id';
import 'moment/locale/it';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/nb';
import 'moment/locale/nl';
import 'moment/locale/pl';
import 'moment/locale/pt';
import 'moment/locale/ro';
import 'moment/locale/ru';
import 'moment/locale/sk';
import 'moment/locale/sl';
import 'moment/locale/sv';
import 'moment/locale/tr';
import 'moment/locale/uk';
import 'moment/locale/zh-cn';
// Last, because the earlier locale wins a tie and Croatian reuses Polish and Czech month names.
import 'moment/locale/hr';
import { createIndices } from '../collections';
import { getNameKey } from '../exerciseName';
import { memoizeByText } from './memoizeByText';

// Loading a locale also makes it the global one.
moment.locale('en');

const LOCALES = moment.locales();
const MONTH_INDICES = createIndices(12);
const MIN_PREFIX_LENGTH = 3;
/** Abbreviations that moment lacks and that are not a prefix of their month's name. */
const MONTH_NAMES_BY_ABBREVIATION = new Map([['mrz', 'märz']]);

/** Returns, per month, the keys of its short and long names, standalone and as inflected in a date. */
const getMonthKeys = memoizeByText((locale) => {
  const localeData = moment.localeData(locale);
  return MONTH_INDICES.map((monthIndex) => {
    const date = moment.utc([2000, monthIndex]);
    return [
      localeData.monthsShort(date, 'MMM'),
      localeData.monthsShort(date, 'D MMM'),
      localeData.months(date, 'MMMM'),
      localeData.months(date, 'D MMMM'),
    ].map(getNameKey);
  });
});

/** Returns the index of the only month of `locale` that `word` names or abbreviates. */
function findMonthIndex(word: string, locale: string): number | undefined {
  const wordKey = getNameKey(MONTH_NAMES_BY_ABBREVIATION.get(word) ?? word);
  const isMatch = (key: string) =>
    key === wordKey || (wordKey.length >= MIN_PREFIX_LENGTH && key.startsWith(wordKey));
  const monthIndices = MONTH_INDICES.filter((index) => getMonthKeys(locale)[index]?.some(isMatch));
  return monthIndices.length === 1 ? monthIndices[0] : undefined;
}

/**
 * Maps each month name in `words` to its number from 1 to 12. The language that knows most of
 * `words` decides a conflict: `lip` is July in Polish and June in Croatian.
 */
export function resolveMonthNames(words: Set<string>): Map<string, number> {
  const entriesByLocale: [string, number][][] = [];
  for (const locale of LOCALES) {
    const entries = [...words].flatMap((word): [string, number][] => {
      const monthIndex = findMonthIndex(word, locale);
      return monthIndex === undefined ? [] : [[word, monthIndex + 1]];
    });
    if (entries.length === words.size) return new Map(entries);
    entriesByLocale.unshift(entries);
  }
  // A later entry replaces an earlier one with the same key.
  return new Map(entriesByLocale.sort((first, second) => first.length - second.length).flat());
}

/** Replaces the Arabic and Devanagari digits of `text` with ASCII digits. */
export function convertDigits(text: string): string {
  return moment.localeData('hi').preparse(moment.localeData('ar').preparse(text));
}
