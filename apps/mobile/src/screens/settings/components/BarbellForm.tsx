import { Button, Chip, Text } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/fields/NumberField';
import { BAR_WEIGHT_RANGE } from '@/domain/limits';
import { PLATE_SIZES, type Barbell } from '@/domain/plates';
import { useFormatter } from '@/hooks/useFormatter';
import { useNumberField } from '@/hooks/useNumberField';
import { PresetChips } from './PresetChips';

const BAR_PRESETS_BY_UNIT = { kg: [10, 15, 20, 25], lb: [15, 35, 45, 55] };
const FIELD_STEP_BY_UNIT = { kg: 2.5, lb: 5 };

type BarbellFormProps = { initialBarbell: Barbell; onSave: (barbell: Barbell) => void };

export function BarbellForm({ initialBarbell, onSave }: BarbellFormProps) {
  const { t } = useTranslation();
  const { formatNumber, formatAmount } = useFormatter();
  const { unit } = initialBarbell;
  const rule = { ...BAR_WEIGHT_RANGE, isInteger: false };
  const field = useNumberField(initialBarbell.barWeight, rule, unit);
  const [plateSizes, setPlateSizes] = useState(initialBarbell.plateSizes);
  // A restored backup can hold sizes that PLATE_SIZES lacks.
  const offeredSizes = [...new Set([...PLATE_SIZES[unit], ...initialBarbell.plateSizes])];
  const hasPlates = plateSizes.length > 0;
  const step = FIELD_STEP_BY_UNIT[unit];

  function togglePlateSize(size: number) {
    setPlateSizes((sizes) =>
      sizes.includes(size) ? sizes.filter((other) => other !== size) : [...sizes, size],
    );
  }

  function saveBarbell() {
    const barWeight = field.validateValue();
    if (barWeight !== null) onSave({ unit, barWeight, plateSizes });
  }

  return (
    <>
      <NumberField
        label={t('settings.barbell.barWeight')}
        inputMode="decimal"
        field={field}
        step={{ value: step, label: formatAmount(step) }}
      />
      <PresetChips field={field} values={BAR_PRESETS_BY_UNIT[unit]} formatLabel={formatAmount} />
      <View className="gap-1 pt-1">
        <Text role="heading" variant="section" color="muted" className="px-1">
          {t('settings.barbell.plates', { unit })}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {offeredSizes.map((size) => (
            <Chip
              key={size}
              aria-label={t('settings.barbell.plate', { weight: formatAmount(size) })}
              label={formatNumber(size)}
              isSelected={plateSizes.includes(size)}
              onPress={() => togglePlateSize(size)}
            />
          ))}
        </View>
        {!hasPlates && (
          <Text role="alert" variant="caption" color="danger" className="px-1">
            {t('settings.barbell.noPlates')}
          </Text>
        )}
      </View>
      <Button label={t('common.save')} disabled={!hasPlates} onPress={saveBarbell} />
    </>
  );
}
