import { Chip } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import type { NumberFieldState } from '@/hooks/useNumberField';

type PresetChipsProps = {
  field: NumberFieldState;
  values: number[];
  formatLabel: (value: number) => string;
};

/** Fills `field` with one of `values` in one tap. */
export function PresetChips({ field, values, formatLabel }: PresetChipsProps) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatter();
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={t('settings.presets')}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={formatLabel(value)}
          isSelected={value === field.value}
          onPress={() => field.changeText(formatInputNumber(value))}
        />
      ))}
    </View>
  );
}
