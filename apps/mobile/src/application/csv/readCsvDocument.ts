import { isBackupFileName } from '@/domain/backup/backupFileName';
import { BYTES_PER_MB } from '@/domain/byteUnits';
import { CsvError, MAX_CSV_SIZE_MB } from '@/domain/csv/CsvError';
import { parseCsvFile, type CsvFile } from '@/domain/csv/parseCsvFile';
import type { PickedDocument } from '@/services/DocumentExchange';
import type { AppContext } from '../AppContext';

export type CsvDocument = CsvFile & { name: string };

/** Reads and parses `document` without writing. Rejects with `CsvError` when it is unusable. */
export async function readCsvDocument(
  { services }: AppContext,
  document: PickedDocument,
  onProgress?: (fraction: number) => void,
): Promise<CsvDocument> {
  if (isBackupFileName(document.name)) throw new CsvError({ code: 'backupFile' });
  if (document.byteCount > MAX_CSV_SIZE_MB * BYTES_PER_MB) throw new CsvError({ code: 'tooLarge' });
  const file = await parseCsvFile(await document.readText(), (fraction) => {
    onProgress?.(fraction);
    return services.waitForPaint();
  });
  return { ...file, name: document.name };
}
