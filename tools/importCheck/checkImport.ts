import { createTestContext } from '@test/createTestContext';
import { describeSkippedRows } from '@/i18n/describeCsvFaults';
import { commitImport } from '@/application/csv/importOperations';
import { previewImport } from '@/application/csv/previewImport';
import { readCsvDocument } from '@/application/csv/readCsvDocument';
import type { DateOrder } from '@/domain/csv/parseDates';
import { DEFAULT_CHOICES, planImport } from '@/domain/csv/planImport';
import type { Unit } from '@/domain/model';
import { i18n } from '@/i18n/i18n';
import type { PickedDocument } from '@/services/DocumentExchange';
import { readHistoryTotals } from './readHistoryTotals';

export type Answers = { unit: Unit; dateOrder?: DateOrder };

/** A state in which the preview offers no Import button. The message is the preview's text. */
export class BlockedImportError extends Error {}

/** Imports `pickedDocument` into a fresh in-memory install and reads its totals back. */
export async function checkImport(
  pickedDocument: PickedDocument,
  answers: Answers,
  printWarning: (message: string) => void,
) {
  const context = await createTestContext();
  const document = await readCsvDocument(context, pickedDocument);
  const dateOrder = (document.ambiguousDate && answers.dateOrder) ?? document.dateOrder;
  if (!dateOrder) {
    const question = i18n.t('csv.dateOrder.title', { text: document.ambiguousDate?.text ?? '' });
    const dateOrders = document.ambiguousDate?.options.map((option) => option.dateOrder) ?? [];
    throw new BlockedImportError(
      `${question} ${i18n.t('csv.dateOrder.message')} Pass --date-order ${dateOrders.join(' or ')}.`,
    );
  }

  const preview = previewImport(context.database, document, answers.unit, dateOrder);
  const faultMessages = describeSkippedRows(preview.skippedRowNumbers)
    .filter(({ isFault }) => isFault || preview.sessions.length === 0)
    .map(({ title, detail }) => `${title}: ${detail}.`);
  if (preview.sessions.length === 0)
    throw new BlockedImportError(
      [i18n.t('csv.preview.noWorkoutsMessage'), ...faultMessages].join(' '),
    );
  for (const message of faultMessages) printWarning(`${i18n.t('csv.skipped.title')}. ${message}`);

  commitImport(context, document, planImport(preview, DEFAULT_CHOICES));
  return readHistoryTotals(context.database);
}
