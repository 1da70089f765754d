import Papa from 'papaparse';
import { findMaxBy } from '../collections';
import { getNameKey } from '../exerciseName';
import { parseDurationSec, parseNumber } from './cellValues';
import { CsvError } from './CsvError';
import {
  CSV_FORMATS,
  STRONG_INDICES_BY_COLUMN_COUNT,
  type ColumnIndices,
  type CsvField,
  type CsvFormat,
  type ImportSource,
} from './csvFormats';

export type CsvHeader = {
  source: ImportSource;
  delimiter: string;
  /** One-based, as in a spreadsheet. */
  rowNumber: number;
  columnCount: number;
  columnIndices: ColumnIndices;
};

type HeaderCandidate = CsvHeader & {
  missingColumnNames: string[];
  cells: string[];
  nextCells: string[];
};

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_CHARACTER_COUNT = 8000;
const SEARCHED_ROW_COUNT = 30;

/** A header needs one field of each group. */
const REQUIRED_FIELD_GROUPS: CsvField[][] = [
  ['start'],
  ['exercise'],
  ['weight', 'weightKg', 'weightLb'],
  ['reps'],
];

const countMatchedColumns = ({ columnIndices }: Pick<CsvHeader, 'columnIndices'>) =>
  Object.keys(columnIndices).length;

export const isBlankRow = (cells: string[]) => cells.every((cell) => cell.trim() === '');

function createFormatMatcher({ source, columnNames }: CsvFormat) {
  const fieldsByKey = new Map(
    Object.entries(columnNames).flatMap(([field, names]) =>
      names.map((name) => [getNameKey(name), field as CsvField]),
    ),
  );
  return function matchFormat(cellKeys: string[]) {
    const columnIndices: ColumnIndices = {};
    cellKeys.forEach((key, index) => {
      const field = fieldsByKey.get(key);
      if (field) columnIndices[field] ??= index;
    });
    const missingColumnNames = REQUIRED_FIELD_GROUPS.filter((fields) =>
      fields.every((field) => columnIndices[field] === undefined),
    ).flatMap((fields) => fields.flatMap((field) => columnNames[field] ?? []).slice(0, 1));
    return { source, columnIndices, missingColumnNames };
  };
}

/** Yields each of the first rows of `text`, split by each delimiter, with its closest format. */
function* generateCandidates(text: string): Generator<HeaderCandidate> {
  const matchers = CSV_FORMATS.map(createFormatMatcher);
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, SEARCHED_CHARACTER_COUNT), {
      delimiter,
      preview: SEARCHED_ROW_COUNT,
    });
    for (const [index, cells] of rows.entries()) {
      const cellKeys = cells.map(getNameKey);
      const matches = matchers.map((matchFormat) => matchFormat(cellKeys));
      const completeMatches = matches.filter((match) => match.missingColumnNames.length === 0);
      const match =
        findMaxBy(completeMatches, countMatchedColumns) ?? findMaxBy(matches, countMatchedColumns);
      const nextCells = rows.slice(index + 1).find((row) => !isBlankRow(row)) ?? [];
      if (match)
        yield {
          ...match,
          delimiter,
          rowNumber: index + 1,
          columnCount: cells.length,
          cells,
          nextCells,
        };
    }
  }
}

/** Returns `candidate` as a translated Strong header when the row below it has Strong's values. */
function matchTranslatedHeader(candidate: HeaderCandidate): CsvHeader | undefined {
  const columnIndices = STRONG_INDICES_BY_COLUMN_COUNT[candidate.columnCount];
  const isDataRow = candidate.cells.some((cell) => /\d/.test(cell));
  if (!columnIndices || isDataRow) return undefined;

  const getCell = (field: CsvField) => candidate.nextCells[columnIndices[field] ?? -1] ?? '';
  const isNumber = (field: CsvField) => parseNumber(getCell(field), candidate.delimiter) !== null;
  const hasDurationWithUnit =
    !isNumber('duration') && parseDurationSec(getCell('duration')) !== null;
  return hasDurationWithUnit && !isNumber('exercise') && isNumber('weight') && isNumber('reps')
    ? { ...candidate, source: 'strong', columnIndices }
    : undefined;
}

/** Finds the header row of `text`, below any title rows. Throws `CsvError` when there is none. */
export function findHeader(text: string): CsvHeader {
  const candidates: HeaderCandidate[] = [];
  for (const candidate of generateCandidates(text)) {
    if (candidate.missingColumnNames.length === 0) return candidate;
    candidates.push(candidate);
  }
  const closestCandidate = findMaxBy(candidates, countMatchedColumns);
  const isKnownLanguage = closestCandidate?.columnIndices.exercise !== undefined;
  const header = isKnownLanguage ? undefined : candidates.map(matchTranslatedHeader).find(Boolean);
  if (header) return header;
  throw new CsvError({
    code: 'missingColumns',
    columnNames: closestCandidate?.missingColumnNames ?? [],
  });
}
