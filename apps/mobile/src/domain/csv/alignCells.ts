import { parseNumber } from './cellValues';
import { isBlankRow, type CsvHeader } from './findHeader';
import type { CsvRecord } from './parseRecords';
import { parseWeight } from './readWeight';

/** Joins the cell at `index` and the `extraCount` cells after it with the commas that split them. */
function joinCells(cells: string[], index: number, extraCount: number): string[] {
  const endIndex = index + extraCount + 1;
  return [
    ...cells.slice(0, index),
    cells.slice(index, endIndex).join(','),
    ...cells.slice(endIndex),
  ];
}

/** FitNotes does not quote a comma in an exercise name, which shifts text into the weight column. */
function repairFitNotesName(
  cells: string[],
  { columnIndices, columnCount, delimiter }: CsvHeader,
): string[] {
  const { exercise = 0, reps = 0, weight, weightKg, weightLb } = columnIndices;
  const shiftCount = cells
    .slice(weight ?? weightKg ?? weightLb)
    .findIndex((cell) => parseWeight(cell.trim(), '', delimiter) !== undefined);
  if (shiftCount <= 0) return cells;
  // A spreadsheet pads all rows to one length, and then only the shifted reps confirm the shift.
  const isConfirmed =
    cells.length === columnCount + shiftCount ||
    parseNumber(cells[reps + shiftCount] ?? '', delimiter) !== null;
  return isConfirmed ? joinCells(cells, exercise, shiftCount) : cells;
}

/** Returns the cells of `record` aligned with `header`, or undefined when they cannot be. */
export function alignCells(record: CsvRecord, header: CsvHeader): string[] | undefined {
  const { source, delimiter, columnCount, columnIndices } = header;
  const cells = source === 'fitnotes' ? repairFitNotesName(record.cells, header) : record.cells;
  const extraCount = cells.length - columnCount;
  if (extraCount === 0) return cells;
  if (record.hasQuoteError) return undefined;
  if (extraCount < 0) return cells.length > (columnIndices.reps ?? 0) ? cells : undefined;

  const lastIndex = columnCount - 1;
  if (columnIndices.exerciseNote === lastIndex && /\D/.test(cells[lastIndex] ?? ''))
    return joinCells(cells, lastIndex, extraCount);
  // Between commas, even blank extra cells can come from an unquoted decimal comma.
  return delimiter !== ',' && isBlankRow(cells.slice(columnCount)) ? cells : undefined;
}
