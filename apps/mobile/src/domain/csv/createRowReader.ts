import { getNameKey } from '../exerciseName';
import { isInRange, LOGGED_REPS_RANGE, NAME_LENGTH_RANGE } from '../limits';
import { alignCells } from './alignCells';
import { parseEnum, parseNumber, truncateText, unescapeFormula } from './cellValues';
import type { CellGetter } from './csvFormats';
import { describeExercise, EXERCISE_ORIGINS, type CsvExercise } from './describeExercise';
import type { CsvHeader } from './findHeader';
import { memoizeByText } from './memoizeByText';
import type { CsvRecord } from './parseRecords';
import { readWeight, type CsvWeight } from './readWeight';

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

const CONTROL_OR_SPACE = /[\p{Cc}\s]+/gu;
const EQUIPMENT_SUFFIX = / \([^()]{1,30}\)$/;

/** A truncated name keeps its suffix, so that two kinds of equipment stay two exercises. */
function normalizeName(text: string): string {
  const name = text.normalize('NFC').replace(CONTROL_OR_SPACE, ' ').trim();
  const suffix = EQUIPMENT_SUFFIX.exec(name)?.[0] ?? '';
  const baseName = name.replace(EQUIPMENT_SUFFIX, '');
  return truncateText(baseName, NAME_LENGTH_RANGE.max - suffix.length) + suffix;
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

/** Returns the function that converts a record below `header` to a row, or to undefined if malformed. */
export function createRowReader(header: CsvHeader): (record: CsvRecord) => CsvRow | undefined {
  const { source, columnIndices } = header;
  const exercisesByKey = new Map<string, CsvExercise>();
  const getKey = memoizeByText(getNameKey);
  const parseOrigin = memoizeByText((text) => parseEnum(text, EXERCISE_ORIGINS) ?? null);
  const unescapeText = (text: string) => (source === 'trisplit' ? unescapeFormula(text) : text);
  const readName = memoizeByText((text) => normalizeName(unescapeText(text)));
  const normalizeNote = (text: string) =>
    source === 'trisplit' ? unescapeFormula(text) : text.replaceAll('\\n', '\n').trim();

  function readExercise(getCell: CellGetter): CsvExercise {
    const name = readName(getCell('exercise'));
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
