import { z } from 'zod';
import type { Range } from './limits';

export type NumberRule = Range & { isInteger: boolean };

const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Converts the digits and the decimal separator of an Arabic or Persian keypad to ASCII. */
function convertToAscii(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

/**
 * Parses typed `text` as an integer, or as a number with at most two decimals after `.` or `,`.
 * Returns null when `text` has another format or its value is outside the range of `rule`.
 */
export function parseNumberInput(text: string, rule: NumberRule): number | null {
  const schema = z
    .string()
    .trim()
    .regex(rule.isInteger ? INTEGER_PATTERN : DECIMAL_PATTERN)
    .transform((digits) => Number(digits.replace(',', '.')))
    .pipe(z.number().min(rule.min).max(rule.max));
  return schema.safeParse(convertToAscii(text)).data ?? null;
}
