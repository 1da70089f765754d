import { findMaxBy } from '../collections';
import { isInRange, WEIGHT_KG_RANGE } from '../limits';
import { convertToKg } from '../weight';
import { createRowReader, type CsvRow } from './createRowReader';
import { CsvError } from './CsvError';
import type { ImportSource } from './csvFormats';
import { detectDateOrder, type DateOrderDetection } from './detectDateOrder';
import { findHeader, isBlankRow } from './findHeader';
import { findWarmupRows } from './findWarmupRows';
import { parseDates, type DateReadings } from './parseDates';
import { parseRecords, type CsvRecord, type ProgressListener } from './parseRecords';

export type UnitlessSet = { exerciseName: string; weight: number };

/** Everything in a CSV file that does not depend on the user's answers. */
export type CsvFile = DateOrderDetection & {
  source: ImportSource;
  rows: CsvRow[];
  malformedRowNumbers: number[];
  /** The readings of every start and end cell. */
  dates: Map<string, DateReadings>;
  warmupRows: Set<CsvRow>;
  /** Null when the file states the unit of every weight. */
  heaviestUnitlessSet: UnitlessSet | null;
};

/** What a UTF-8 decoder returns for a byte of another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

function findHeaviestUnitlessSet(rows: CsvRow[]): UnitlessSet | null {
  const unitlessSets = rows.flatMap(({ exercise, set }) =>
    typeof set !== 'string' &&
    set.unit === null &&
    isInRange(convertToKg(set.weight, 'lb'), WEIGHT_KG_RANGE)
      ? { exerciseName: exercise.name, weight: set.weight }
      : [],
  );
  return findMaxBy(unitlessSets, ({ weight }) => weight) ?? null;
}

/** Parses an export of any supported app. Rejects with `CsvError` when the file is unusable. */
export async function parseCsvFile(
  fileText: string,
  onProgress: ProgressListener,
): Promise<CsvFile> {
  if (fileText.trim() === '') throw new CsvError({ code: 'empty' });
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const readRow = createRowReader(header);
  const rows: CsvRow[] = [];
  const malformedRowNumbers: number[] = [];
  const dateCells = new Set<string>();

  function addRecord(record: CsvRecord) {
    if (record.rowNumber <= header.rowNumber || isBlankRow(record.cells)) return;
    const row = readRow(record);
    if (row) {
      rows.push(row);
      dateCells.add(row.session.start).add(row.session.end);
    } else {
      malformedRowNumbers.push(record.rowNumber);
    }
  }

  await parseRecords(text, header.delimiter, addRecord, onProgress);
  if (rows.length + malformedRowNumbers.length === 0) throw new CsvError({ code: 'noRows' });
  if (rows.some(({ exercise }) => exercise.name.includes(REPLACEMENT_CHARACTER)))
    throw new CsvError({ code: 'notUtf8' });

  const dates = parseDates(dateCells);
  return {
    ...detectDateOrder(dates),
    source: header.source,
    rows,
    malformedRowNumbers,
    dates,
    warmupRows: findWarmupRows(rows),
    heaviestUnitlessSet: findHeaviestUnitlessSet(rows),
  };
}
