import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '@/application/changeSettings';
import { BARBELL_SETTING_KEYS, type Barbell } from '@/domain/plates';
import { useBarbell } from '@/hooks/useBarbell';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { BarbellForm } from './BarbellForm';
import { SheetRow } from './SheetRow';

export function BarbellRow() {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const runOperation = useOperation();
  const barbell = useBarbell();

  function saveBarbell({ unit, barWeight, plateSizes }: Barbell): boolean {
    const keys = BARBELL_SETTING_KEYS[unit];
    const changes = { [keys.barWeight]: barWeight, [keys.plateSizes]: plateSizes };
    return runOperation(changeSettings, changes);
  }

  return (
    <SheetRow
      icon={Dumbbell}
      title={t('settings.barbell.title')}
      value={formatAmount(barbell.barWeight)}
      sheetCaption={t('settings.barbell.caption')}
      renderForm={(closeSheet) => (
        <BarbellForm
          initialBarbell={barbell}
          onSave={(newBarbell) => saveBarbell(newBarbell) && closeSheet()}
        />
      )}
    />
  );
}
