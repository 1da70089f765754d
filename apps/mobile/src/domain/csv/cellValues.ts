import { sumBy } from '../collections';
import { getNameKey } from '../exerciseName';
import type { Unit } from '../model';

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MAX_NUMBER_LENGTH = 40;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+\.\d+$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
/** Higher thousands exceed every limit, so `6,804` has a decimal comma. */
const COMMA_GROUPED_THOUSAND = /^[12],\d{3}$/;

/**
 * Parses `text` with a decimal point or comma, or returns null. `1,250` is 1250 when `delimiter`
 * is a comma, and 1.25 otherwise.
 */
export function parseNumber(text: string, delimiter: string): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (PLAIN_NUMBER.test(text)) return Number(text);

  const digits = text
    .normalize('NFKC')
    .replace(/[\s'’](?=\d{3}\b)/g, '')
    .trim();
  const hasGroupingComma =
    COMMA_GROUPED_NUMBER.test(digits) || (delimiter === ',' && COMMA_GROUPED_THOUSAND.test(digits));
  if (hasGroupingComma) return Number(digits.replaceAll(',', ''));
  const ungroupedDigits = POINT_GROUPED_NUMBER.test(digits) ? digits.replaceAll('.', '') : digits;
  const plainDigits = ungroupedDigits.replace(',', '.');
  return PLAIN_NUMBER.test(plainDigits) ? Number(plainDigits) : null;
}

export function parseUnit(text: string): Unit | undefined {
  const unitName = text.normalize('NFKC');
  if (/^(kgs?|kilo(gram)?s?)\.?$/i.test(unitName)) return 'kg';
  return /^(lbs?|pounds?)\.?$/i.test(unitName) ? 'lb' : undefined;
}

/** Returns the element of `values` that `text` spells, ignoring letter case and punctuation. */
export function parseEnum<Value extends string>(
  text: string,
  values: readonly Value[],
): Value | undefined {
  const key = getNameKey(text);
  return values.find((value) => value.toLowerCase() === key);
}

/** The first letters of each unit in the languages of Strong. `Std.` precedes `s`. */
const DURATION_UNITS = [
  { pattern: /^(h|std|sa|u|t|or|g|ч|時|小|시)/, unitSec: 3600 },
  { pattern: /^(m|dk|м|хв|分|분)/, unitSec: 60 },
  { pattern: /^(s|с|秒|초)/, unitSec: 1 },
];

/** Parses `4848`, `1:20:48`, `1:20` (hours and minutes) or `1h 20min`, or returns null. */
export function parseDurationSec(text: string): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const duration = text.normalize('NFKC').trim().toLowerCase();
  const bareSec = parseNumber(duration.replace(/[.,](?=\d{3}\b)/g, ''), ';');
  if (bareSec !== null) return bareSec < 0 ? null : Math.round(bareSec);

  const [, hours, minutes, seconds = 0] = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(duration) ?? [];
  if (hours) return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);

  const terms = [...duration.matchAll(/(\d+(?:[.,]\d+)?)\s*(\D*)/g)];
  const totalSec = sumBy(terms, ([, amount = '', unitName = '']) => {
    const unit = DURATION_UNITS.find(({ pattern }) => pattern.test(unitName));
    return Number(amount.replace(',', '.')) * (unit?.unitSec ?? NaN);
  });
  return terms.length === 0 || Number.isNaN(totalSec) ? null : Math.round(totalSec);
}

/** Returns `text` with at most `maxLength` UTF-16 code units, ending in an ellipsis when cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Text that a spreadsheet would evaluate, after any apostrophes. The export prefixes one more. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that the export prefixed to `text`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
