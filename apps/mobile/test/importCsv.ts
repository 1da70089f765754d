import type { AppContext } from '@/application/AppContext';
import { commitImport } from '@/application/csv/importOperations';
import { previewImport } from '@/application/csv/previewImport';
import { readCsvDocument } from '@/application/csv/readCsvDocument';
import { DEFAULT_CHOICES, planImport } from '@/domain/csv/planImport';
import type { Unit } from '@/domain/model';

type CsvOptions = { name?: string; unit?: Unit };

/** Reads `text` and plans its import with the preview's defaults, without writing. */
export async function previewCsv(
  context: AppContext,
  text: string,
  { name = 'workouts.csv', unit = 'kg' }: CsvOptions = {},
) {
  const readText = () => Promise.resolve(text);
  const document = await readCsvDocument(context, { name, byteCount: text.length, readText });
  if (!document.dateOrder) throw new Error(`The date order of "${name}" is ambiguous`);
  const preview = previewImport(context.database, document, unit, document.dateOrder);
  return { document, preview, plan: planImport(preview, DEFAULT_CHOICES) };
}

/** Imports `text` with the preview's defaults, and returns the id of its `SourceFile`. */
export async function importCsv(context: AppContext, text: string, options?: CsvOptions) {
  const { document, plan } = await previewCsv(context, text, options);
  return commitImport(context, document, plan);
}
