import type { SkippedRowNumbers } from '@/domain/csv/collectSessions';
import { SKIP_REASONS } from '@/domain/csv/createRowReader';
import { CsvError, MAX_CSV_SIZE_MB } from '@/domain/csv/CsvError';
import { LOGGED_REPS_RANGE, WEIGHT_KG_RANGE } from '@/domain/limits';
import { i18n } from './i18n';

const MAX_LISTED_ROW_COUNT = 20;

/** Returns the user's message for a `CsvError`, or undefined for any other `error`. */
export function describeCsvError(error: unknown): string | undefined {
  if (!(error instanceof CsvError)) return undefined;
  const { failure } = error;
  switch (failure.code) {
    case 'tooLarge':
      return i18n.t('csv.error.tooLarge', { size: MAX_CSV_SIZE_MB });
    case 'unclosedQuote':
      return i18n.t('csv.error.unclosedQuote', { rowNumber: failure.rowNumber });
    case 'missingColumns':
      return i18n.t('csv.error.missingColumns', {
        count: failure.columnNames.length,
        names: failure.columnNames.join(', '),
      });
    default:
      return i18n.t(`csv.error.${failure.code}`);
  }
}

function formatRowNumbers(rowNumbers: number[]): string {
  const numbers = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  const hiddenCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  return hiddenCount > 0
    ? i18n.t('csv.skipped.rowNumbersAndMore', { numbers, hiddenCount })
    : i18n.t('csv.skipped.rowNumbers', { numbers, count: rowNumbers.length });
}

/** Returns one entry per reason that occurs. The `detail` of a fault lists its row numbers. */
export function describeSkippedRows(skippedRowNumbers: SkippedRowNumbers) {
  return SKIP_REASONS.flatMap((reason) => {
    const rowNumbers = skippedRowNumbers[reason];
    if (!rowNumbers) return [];
    const isFault = reason !== 'noReps';
    return {
      isFault,
      rowCount: rowNumbers.length,
      title: i18n.t(`csv.skipped.reason.${reason}`, {
        maxReps: LOGGED_REPS_RANGE.max,
        maxWeightKg: WEIGHT_KG_RANGE.max,
      }),
      detail: isFault ? formatRowNumbers(rowNumbers) : i18n.t('csv.skipped.noRepsDetail'),
    };
  });
}
