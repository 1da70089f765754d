import { getNameKey } from '../exerciseName';
import {
  clamp,
  DURATION_SEC_RANGE,
  isInRange,
  NOTE_LENGTH_RANGE,
  WEIGHT_KG_RANGE,
  type Range,
} from '../limits';
import { DAYS, type Session, type SetEntry, type Unit } from '../model';
import { convertToKg } from '../weight';
import { parseDurationSec, parseEnum, parseNumber, truncateText } from './cellValues';
import type { CsvRow, CsvSessionCells, SkipReason } from './createRowReader';
import type { CsvExercise } from './describeExercise';
import { memoizeByText } from './memoizeByText';
import type { CsvFile } from './parseCsvFile';
import { getInstant, type DateOrder, type ParsedDate } from './parseDates';

export type CsvSet = Pick<SetEntry, 'reps' | 'weightKg' | 'isWarmup'> & { exercise: CsvExercise };

export type CsvSession = Pick<Session, 'startedAt' | 'localDate' | 'durationSec' | 'note'> & {
  title: string;
  isDurationCapped: boolean;
  isNoteTruncated: boolean;
  /** In file order. */
  sets: CsvSet[];
};

export type SkippedRowNumbers = Partial<Record<SkipReason, number[]>>;

type RowGroup = { start: ParsedDate; cells: CsvSessionCells; rows: CsvRow[]; sets: CsvSet[] };

const UTC_OFFSET_MIN_RANGE: Range = { min: -48 * 60, max: 48 * 60 };

/** Returns the title, the session's notes and each exercise's notes, one per line. */
function composeNote({ cells, rows }: RowGroup): string {
  const lines = new Set([parseEnum(cells.title, DAYS) ? '' : cells.title]);
  for (const { sessionNote } of rows) lines.add(sessionNote);
  for (const { exercise, exerciseNote } of rows) {
    if (exerciseNote) lines.add(`${exercise.name}: ${exerciseNote}`);
  }
  lines.delete('');
  return [...lines].join('\n');
}

/** Returns the uncapped duration, or null when it is unknown. */
function readDurationSec(file: CsvFile, { start, cells }: RowGroup, dateOrder: DateOrder) {
  const end = file.dates.get(cells.end)?.[dateOrder];
  const durationSec = end
    ? (getInstant(end, null).getTime() - getInstant(start, null).getTime()) / 1000
    : parseDurationSec(cells.duration);
  // The other apps write 0 for a session that was entered afterwards.
  const minDurationSec = file.source === 'trisplit' ? 0 : 1;
  return durationSec !== null && durationSec >= minDurationSec ? durationSec : null;
}

function buildSession(file: CsvFile, group: RowGroup, dateOrder: DateOrder): CsvSession {
  const { start, cells, sets } = group;
  const utcOffsetMin = parseNumber(cells.utcOffset, ',');
  const hasUtcOffset = utcOffsetMin !== null && isInRange(utcOffsetMin, UTC_OFFSET_MIN_RANGE);
  const durationSec = readDurationSec(file, group, dateOrder);
  const note = composeNote(group);
  return {
    title: cells.title,
    startedAt: getInstant(start, hasUtcOffset ? utcOffsetMin : null),
    localDate: start.localDate,
    durationSec: durationSec === null ? null : clamp(durationSec, DURATION_SEC_RANGE),
    isDurationCapped: durationSec !== null && durationSec > DURATION_SEC_RANGE.max,
    note: truncateText(note, NOTE_LENGTH_RANGE.max),
    isNoteTruncated: note.length > NOTE_LENGTH_RANGE.max,
    sets,
  };
}

/** Groups the rows of `file` into sessions, oldest first. `unit` applies where the file states none. */
export function collectSessions(
  file: CsvFile,
  unit: Unit,
  dateOrder: DateOrder,
): { sessions: CsvSession[]; skippedRowNumbers: SkippedRowNumbers } {
  const getTitleKey = memoizeByText(getNameKey);
  const groupsByKey = new Map<string, RowGroup>();
  const skippedRowNumbers: SkippedRowNumbers = {};
  if (file.malformedRowNumbers.length > 0)
    skippedRowNumbers.malformedRow = file.malformedRowNumbers;

  /** Returns why `row` adds no set, or undefined when it adds one. */
  function addRow(row: CsvRow): SkipReason | undefined {
    const { session: cells, exercise, set } = row;
    const start = file.dates.get(cells.start)?.[dateOrder];
    if (!start) return set === 'noReps' ? set : 'invalidDate';

    const key = `${start.wallClockMs}:${cells.sessionNumber}:${getTitleKey(cells.title)}`;
    const group = groupsByKey.get(key) ?? { start, cells, rows: [], sets: [] };
    groupsByKey.set(key, group);
    group.rows.push(row);
    if (typeof set === 'string') return set;

    const weightKg = convertToKg(set.weight, set.unit ?? unit);
    if (!isInRange(weightKg, WEIGHT_KG_RANGE)) return 'weightOutOfRange';
    group.sets.push({ exercise, reps: set.reps, weightKg, isWarmup: file.warmupRows.has(row) });
    return undefined;
  }

  for (const row of file.rows) {
    const reason = addRow(row);
    if (reason) (skippedRowNumbers[reason] ??= []).push(row.rowNumber);
  }
  const sessions = [...groupsByKey.values()]
    .filter(({ sets }) => sets.length > 0)
    .map((group) => buildSession(file, group, dateOrder))
    .sort((first, second) => first.startedAt.getTime() - second.startedAt.getTime());
  return { sessions, skippedRowNumbers };
}
