export const MAX_CSV_SIZE_MB = 25;

type CsvFailure =
  | { code: 'backupFile' | 'tooLarge' | 'empty' | 'notUtf8' | 'noRows' }
  | { code: 'missingColumns'; columnNames: string[] }
  | { code: 'unclosedQuote'; rowNumber: number };

/** A fault that prevents reading a CSV file as a whole. */
export class CsvError extends Error {
  constructor(readonly failure: CsvFailure) {
    super(`Cannot read CSV file: ${JSON.stringify(failure)}`);
  }
}
