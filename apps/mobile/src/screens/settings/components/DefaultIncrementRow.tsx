import { Button } from '@trisplit/ui';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/fields/NumberField';
import { INCREMENT_KG_RANGE } from '@/domain/limits';
import { useFormatter } from '@/hooks/useFormatter';
import { useWeightField } from '@/hooks/useWeightField';
import { useSetting } from '../useSetting';
import { PresetChips } from './PresetChips';
import { SheetRow } from './SheetRow';

const PRESETS_BY_UNIT = { kg: [1, 1.25, 2.5, 5], lb: [1, 2.5, 5, 10] };
/** In the display unit. */
const FIELD_STEP = 0.25;

type DefaultIncrementFormProps = {
  initialIncrementKg: number;
  onSave: (incrementKg: number) => void;
};

function DefaultIncrementForm({ initialIncrementKg, onSave }: DefaultIncrementFormProps) {
  const { t } = useTranslation();
  const { unit, formatAmount } = useFormatter();
  const field = useWeightField(initialIncrementKg, INCREMENT_KG_RANGE);

  function saveIncrement() {
    const incrementKg = field.validateWeightKg();
    if (incrementKg !== null) onSave(incrementKg);
  }

  return (
    <>
      <NumberField
        label={t('settings.increment.field')}
        inputMode="decimal"
        field={field}
        step={{ value: FIELD_STEP, label: formatAmount(FIELD_STEP) }}
        onSubmitEditing={saveIncrement}
      />
      <PresetChips field={field} values={PRESETS_BY_UNIT[unit]} formatLabel={formatAmount} />
      <Button label={t('common.save')} onPress={saveIncrement} />
    </>
  );
}

export function DefaultIncrementRow() {
  const { t } = useTranslation();
  const { formatExactWeight } = useFormatter();
  const [incrementKg, saveIncrementKg] = useSetting('defaultIncrementKg');
  return (
    <SheetRow
      icon={TrendingUp}
      title={t('settings.increment.title')}
      value={formatExactWeight(incrementKg)}
      sheetCaption={t('settings.increment.caption')}
      renderForm={(closeSheet) => (
        <DefaultIncrementForm
          initialIncrementKg={incrementKg}
          onSave={(newIncrementKg) => saveIncrementKg(newIncrementKg) && closeSheet()}
        />
      )}
    />
  );
}
