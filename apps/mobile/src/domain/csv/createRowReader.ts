import { getNameKey } from '../exerciseName';
import { isInRange, LOGGED_REPS_RANGE, NAME_LENGTH_RANGE } from '../limits';
import type { Unit } from '../model';
import { convertToKg } from '../weight';
import { parseEnum, parseNumber, parseUnit, truncateText, unescapeFormula } from './cellValues';
import type { CsvField } from './csvFormats';
import { describeExercise, EXERCISE_ORIGINS, type CsvExercise } from './describeExercise';
import type { CsvHeader } from './findHeader';
import { memoizeByText } from './memoizeByText';
import type { CsvRecord } from './parseRecords';

export const SKIP_REASONS = [
  'malformedRow',
  'invalidDate',
  'missingExercise',
  'invalidReps',
  'repsOutOfRange',
  'invalidWeight',
  'weightOutOfRange',
  'noReps',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** `unit` is null when the file does not state it. */
type CsvWeight = { weight: number; unit: Unit | null };

/** The cells that describe the session of a row. */
export type CsvSessionCells = Record<
  'start' | 'end' | 'utcOffset' | 'duration' | 'sessionNumber' | 'title',
  string
>;

export type CsvRow = {
  rowNumber: number;
  session: CsvSessionCells;
  sessionNote: string;
  /** Rows of one exercise share one object. */
  exercise: CsvExercise;
  exerciseNote: string;
  /** The normalized set type or set order, such as `warmup`, `w` or `3`. */
  setTag: string;
  /** The set, or why the row is not one. Such a row can still hold a note. */
  set: (CsvWeight & { reps: number }) | SkipReason;
};

type CellGetter = (field: CsvField) => string;

const CONTROL_OR_SPACE = /[\p{Cc}\s]+/gu;
/** FitNotes rounds its converted column to two decimals. */
const CONVERSION_TOLERANCE_KG = 0.01;

const isPlateMultiple = (weight: number) => Number.isInteger(weight * 4);

/** Returns the weight that the user typed, of a row that states it in both units. */
function chooseTypedWeight(weightKg: number, weightLb: number): CsvWeight {
  const isConvertedFromLb =
    !isPlateMultiple(weightKg) &&
    isPlateMultiple(weightLb) &&
    Math.abs(convertToKg(weightLb, 'lb') - weightKg) < CONVERSION_TOLERANCE_KG;
  return isConvertedFromLb || weightKg === 0
    ? { weight: weightLb, unit: 'lb' }
    : { weight: weightKg, unit: 'kg' };
}

/** Returns undefined when the weight or its unit is unreadable. An empty cell is weight 0. */
function readWeight(getCell: CellGetter, delimiter: string): CsvWeight | undefined {
  const readNumber = (field: CsvField) =>
    getCell(field) ? parseNumber(getCell(field), delimiter) : undefined;
  const weightKg = readNumber('weightKg');
  const weightLb = readNumber('weightLb');
  const weight = readNumber('weight');
  if (weightKg === null || weightLb === null || weight === null) return undefined;
  if (weightLb) return chooseTypedWeight(weightKg ?? 0, weightLb);
  if (!weight) return { weight: weightKg ?? 0, unit: 'kg' };

  const unitText = getCell('weightUnit');
  const unit = unitText ? parseUnit(unitText) : null;
  return unit === undefined ? undefined : { weight, unit };
}

function readSet(getCell: CellGetter, { source, delimiter }: CsvHeader): CsvRow['set'] {
  const repsText = getCell('reps');
  if (repsText === '' || repsText === '-') return 'noReps';
  const reps = parseNumber(repsText, delimiter);
  // Only Trisplit logs a set of 0 reps. The other apps write 0 for cardio and rest timers.
  if (reps === 0 && source !== 'trisplit') return 'noReps';
  if (reps === null || !Number.isInteger(reps)) return 'invalidReps';
  if (!isInRange(reps, LOGGED_REPS_RANGE)) return 'repsOutOfRange';
  const weight = readWeight(getCell, delimiter);
  return weight ? { weight: weight.weight, unit: weight.unit, reps } : 'invalidWeight';
}

/** Returns the cells of `record` aligned with the header, or undefined when they cannot be. */
function alignCells({ cells, hasQuoteError }: CsvRecord, header: CsvHeader): string[] | undefined {
  const { source, delimiter, columnCount, columnIndices } = header;
  const { exercise: exerciseIndex = 0, reps: repsIndex = 0 } = columnIndices;
  const extraCount = cells.length - columnCount;
  if (extraCount === 0) return cells;
  if (hasQuoteError) return undefined;
  if (extraCount < 0) return cells.length > repsIndex ? cells : undefined;

  // FitNotes does not quote a delimiter in an exercise name, which shifts text into the weight.
  const weightIndex = columnIndices.weight ?? columnIndices.weightKg ?? columnIndices.weightLb ?? 0;
  const weightText = cells[weightIndex]?.trim() ?? '';
  const isShifted = weightText !== '' && parseNumber(weightText, delimiter) === null;
  const joinCells = (index: number) => [
    ...cells.slice(0, index),
    cells.slice(index, index + extraCount + 1).join(delimiter),
    ...cells.slice(index + extraCount + 1),
  ];
  if (source === 'fitnotes' && isShifted) return joinCells(exerciseIndex);
  if (source === 'fitnotes' && cells.at(-1)) return joinCells(columnCount - 1);
  return undefined;
}

/** Returns the function that converts a record below `header` to a row, or to undefined if malformed. */
export function createRowReader(header: CsvHeader): (record: CsvRecord) => CsvRow | undefined {
  const { source, columnIndices } = header;
  const exercisesByKey = new Map<string, CsvExercise>();
  const getKey = memoizeByText(getNameKey);
  const parseOrigin = memoizeByText((text) => parseEnum(text, EXERCISE_ORIGINS) ?? null);
  const unescapeText = (text: string) => (source === 'trisplit' ? unescapeFormula(text) : text);
  const normalizeName = memoizeByText((text) => {
    const name = unescapeText(text).normalize('NFC').replace(CONTROL_OR_SPACE, ' ').trim();
    return truncateText(name, NAME_LENGTH_RANGE.max);
  });
  const normalizeNote = (text: string) =>
    source === 'trisplit' ? unescapeFormula(text) : text.replaceAll('\\n', '\n').trim();

  function readExercise(getCell: CellGetter): CsvExercise {
    const name = normalizeName(getCell('exercise'));
    const origin = parseOrigin(getCell('origin'));
    const key = `${origin ?? ''}:${getKey(name)}`;
    const exercise = exercisesByKey.get(key) ?? { key, origin, ...describeExercise(name, getCell) };
    exercisesByKey.set(key, exercise);
    return exercise;
  }

  return function readRow(record) {
    const cells = alignCells(record, header);
    if (!cells) return undefined;
    const getCell: CellGetter = (field) => {
      const index = columnIndices[field];
      return index === undefined ? '' : (cells[index]?.trim() ?? '');
    };
    const exercise = readExercise(getCell);
    const set = readSet(getCell, header);
    return {
      rowNumber: record.rowNumber,
      session: {
        start: getCell('start'),
        end: getCell('end'),
        utcOffset: getCell('utcOffset'),
        duration: getCell('duration'),
        sessionNumber: getCell('sessionNumber'),
        title: getCell('title'),
      },
      sessionNote: normalizeNote(getCell('sessionNote')),
      exercise,
      exerciseNote: normalizeNote(getCell('exerciseNote')),
      setTag: getKey(getCell('setType')),
      set: exercise.name === '' && set !== 'noReps' ? 'missingExercise' : set,
    };
  };
}
