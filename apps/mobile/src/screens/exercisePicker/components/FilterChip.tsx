import { Chip, Sheet } from '@trisplit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

type FilterChipProps<Value> = {
  title: string;
  values: readonly Value[];
  /** Null while the filter is off. */
  value: Value | null;
  getLabel: (value: Value | null) => string;
  onChange: (value: Value | null) => void;
};

/** A chip that shows a filter's value and opens a sheet with its options. */
export function FilterChip<Value extends string>({
  title,
  values,
  value,
  getLabel,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option: Value | null) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        role="button"
        aria-label={t('exercisePicker.filter.label', { filter: title, value: getLabel(value) })}
        label={value === null ? title : getLabel(value)}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View collapsable={false} role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {[null, ...values].map((option) => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              label={getLabel(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
