import { BusyState, Screen } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/BackHeader';
import { PreviewStep } from './components/PreviewStep';
import { ResultStep } from './components/ResultStep';
import { StartStep } from './components/StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const { t } = useTranslation();
  const { step, setStep, chooseFile } = useImportFlow();
  return (
    <Screen>
      {step.name === 'preview' ? (
        <BackHeader title={t('csv.preview.title')} caption={step.document.name} />
      ) : (
        <BackHeader title={t('csv.title')} />
      )}
      {step.name === 'start' && (
        <StartStep errorMessage={step.errorMessage} onChooseFile={chooseFile} />
      )}
      {step.name === 'reading' && (
        <BusyState
          title={t('csv.reading')}
          fraction={step.fraction}
          className="grow justify-center"
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          document={step.document}
          onChooseFile={chooseFile}
          onCancel={() => setStep({ name: 'start' })}
          onImported={(result) => setStep({ name: 'result', result })}
        />
      )}
      {step.name === 'result' && <ResultStep result={step.result} />}
    </Screen>
  );
}
