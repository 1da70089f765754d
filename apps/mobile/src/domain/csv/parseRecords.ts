import Papa from 'papaparse';
import { CsvError } from './CsvError';

export type CsvRecord = {
  /** One-based and counting blank rows, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
};

/** Receives the completed share in [0, 1]. The work continues when its promise resolves. */
export type ProgressListener = (fraction: number) => Promise<void>;

const CHUNK_CHARACTER_COUNT = 200_000;

/**
 * Passes each record of `text`, whose line ends are LF, to `onRecord`. Rejects with `CsvError`
 * when a quote that never closes would hide the rows below it.
 */
export function parseRecords(
  text: string,
  delimiter: string,
  onRecord: (record: CsvRecord) => void,
  onProgress: ProgressListener,
): Promise<void> {
  let rowCount = 0;

  async function handleChunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    const errorCodes = new Map(errors.map(({ row, code }) => [row, code]));
    data.forEach((cells, index) => {
      const rowNumber = ++rowCount;
      if (errorCodes.get(index) === 'MissingQuotes' && cells.at(-1)?.trim().includes('\n'))
        throw new CsvError({ code: 'unclosedQuote', rowNumber });
      onRecord({ rowNumber, cells, hasQuoteError: errorCodes.has(index) });
    });
    await onProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        handleChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}
