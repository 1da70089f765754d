import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCsvError } from '@/i18n/describeCsvFaults';
import { readCsvDocument, type CsvDocument } from '@/application/csv/readCsvDocument';
import { useAppContext } from '@/hooks/useAppContext';

export type ImportResult = { sourceFileId: string; sessionCount: number };

type ImportStep =
  | { name: 'start'; errorMessage?: string }
  | { name: 'reading'; fraction: number }
  | { name: 'preview'; document: CsvDocument }
  | { name: 'result'; result: ImportResult };

/** Holds the current step of an import, and picks and reads its file. */
export function useImportFlow() {
  const { t } = useTranslation();
  const context = useAppContext();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  // The system picker rejects a second request while it is open, as after a double tap.
  const isChoosingRef = useRef(false);

  async function pickAndReadDocument() {
    const pickedDocument = await context.services.documentExchange.pickDocument();
    if (!pickedDocument) return;
    const showProgress = (fraction: number) => setStep({ name: 'reading', fraction });
    showProgress(0);
    await context.services.waitForPaint();
    const document = await readCsvDocument(context, pickedDocument, showProgress);
    setStep({ name: 'preview', document });
  }

  function showError(error: unknown) {
    const errorMessage = describeCsvError(error);
    if (!errorMessage) context.services.logError(error);
    setStep({ name: 'start', errorMessage: errorMessage ?? t('csv.error.unreadable') });
  }

  function chooseFile() {
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    void pickAndReadDocument()
      .catch(showError)
      .finally(() => (isChoosingRef.current = false));
  }

  return { step, setStep, chooseFile };
}
