import { BusyState, Button, ScreenContent, ScreenFooter } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { commitImport } from '@/application/csv/importOperations';
import type { CsvDocument } from '@/application/csv/readCsvDocument';
import { DEFAULT_CHOICES, type ImportPlan } from '@/domain/csv/planImport';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import type { ImportResult } from '../useImportFlow';
import { useImportPlan } from '../useImportPlan';
import { useLeaveConfirmation } from '../useLeaveConfirmation';
import { DateOrderCard } from './DateOrderCard';
import { DayQuestionsSection } from './DayQuestionsSection';
import { ExerciseMatchSections } from './ExerciseMatchSections';
import { PreviewSummary } from './PreviewSummary';
import { SkippedRowsSection } from './SkippedRowsSection';
import { UnitCard } from './UnitCard';

type PreviewStepProps = {
  document: CsvDocument;
  onChooseFile: () => void;
  onCancel: () => void;
  onImported: (result: ImportResult) => void;
};

export function PreviewStep({ document, onChooseFile, onCancel, onImported }: PreviewStepProps) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const runOperation = useOperation();
  const [isSaving, setIsSaving] = useState(false);
  const { unit, dateOrder, choices, preview, plan, ...actions } = useImportPlan(document);
  const { ambiguousDate, heaviestUnitlessSet } = document;
  const sessionCount = preview?.sessions.length ?? 0;
  useLeaveConfirmation(choices !== DEFAULT_CHOICES, onCancel);

  async function savePlan(confirmedPlan: ImportPlan) {
    setIsSaving(true);
    await services.waitForPaint();
    runOperation((context) =>
      onImported({ sourceFileId: commitImport(context, document, confirmedPlan), sessionCount }),
    );
    setIsSaving(false);
  }

  if (isSaving) return <BusyState title={t('csv.saving')} className="grow justify-center" />;
  return (
    <>
      <ScreenContent hasBottomInset={!plan}>
        {ambiguousDate && (
          <DateOrderCard
            date={ambiguousDate}
            dateOrder={dateOrder}
            onChange={actions.setDateOrder}
          />
        )}
        {preview && plan && (
          <>
            <PreviewSummary source={document.source} preview={preview} />
            {heaviestUnitlessSet && sessionCount > 0 && (
              <UnitCard exampleSet={heaviestUnitlessSet} unit={unit} onChange={actions.setUnit} />
            )}
            <DayQuestionsSection
              questions={plan.dayQuestions}
              daysByKey={choices.daysByKey}
              onChoose={actions.chooseDay}
            />
            <SkippedRowsSection skippedRowNumbers={preview.skippedRowNumbers} />
            <ExerciseMatchSections matches={plan.matches} onChoose={actions.chooseExercise} />
          </>
        )}
      </ScreenContent>
      {plan && (
        <ScreenFooter>
          {sessionCount > 0 ? (
            <Button
              label={t('csv.preview.import', { count: sessionCount })}
              onPress={() => void savePlan(plan)}
            />
          ) : (
            <Button label={t('csv.preview.chooseAnotherFile')} onPress={onChooseFile} />
          )}
        </ScreenFooter>
      )}
    </>
  );
}
