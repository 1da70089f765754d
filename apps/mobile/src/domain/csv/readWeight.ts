import type { Unit } from '../model';
import { convertToKg } from '../weight';
import { parseNumber, parseUnit } from './cellValues';
import type { CellGetter } from './csvFormats';

/** `unit` is null when the file does not state it. */
export type CsvWeight = { weight: number; unit: Unit | null };

const NO_WEIGHT: CsvWeight = { weight: 0, unit: 'kg' };
const UNIT_SUFFIX = /\s?(kgs?|lbs?)$/i;
/** FitNotes rounds its converted column to two decimals. */
const CONVERSION_TOLERANCE_KG = 0.01;

const isPlateMultiple = (weight: number) => Number.isInteger(weight * 4);

function isConvertedFromLb(weightKg: number, weightLb: number): boolean {
  return (
    !isPlateMultiple(weightKg) &&
    isPlateMultiple(weightLb) &&
    Math.abs(convertToKg(weightLb, 'lb') - weightKg) < CONVERSION_TOLERANCE_KG
  );
}

/** Returns undefined when `text` is not a weight. Its own unit overrides `columnUnitName`. */
export function parseWeight(
  text: string,
  columnUnitName: string,
  delimiter: string,
): CsvWeight | undefined {
  if (text === '') return NO_WEIGHT;
  const weight = parseNumber(text.replace(UNIT_SUFFIX, ''), delimiter);
  if (weight === 0) return NO_WEIGHT;
  const unitName = UNIT_SUFFIX.exec(text)?.[1] ?? columnUnitName;
  const unit = unitName === '' ? null : parseUnit(unitName);
  return weight === null || unit === undefined ? undefined : { weight, unit };
}

/**
 * Returns the weight of a row, or undefined when it or its unit is unreadable. Of a weight in both
 * units, it returns the one that the user typed.
 */
export function readWeight(getCell: CellGetter, delimiter: string): CsvWeight | undefined {
  if (getCell('weight')) return parseWeight(getCell('weight'), getCell('weightUnit'), delimiter);

  const inKg = parseWeight(getCell('weightKg'), 'kg', delimiter);
  const inLb = parseWeight(getCell('weightLb'), 'lb', delimiter);
  if (!inKg || !inLb) return undefined;
  return inKg.weight === 0 || isConvertedFromLb(inKg.weight, inLb.weight) ? inLb : inKg;
}
