import { Button, IconButton, ListRow, Pressable, Sheet, Text } from '@trisplit/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/fields/NumberField';
import type { Range } from '@/domain/limits';
import { useNumberField } from '@/hooks/useNumberField';

type CountFormProps = {
  label: string;
  initialValue: number;
  range: Range;
  onSave: (value: number) => void;
};

function CountForm({ label, initialValue, range, onSave }: CountFormProps) {
  const { t } = useTranslation();
  const field = useNumberField(initialValue, { ...range, isInteger: true });

  function saveCount() {
    const value = field.validateValue();
    if (value !== null) onSave(value);
  }

  return (
    <>
      <NumberField
        autoFocus
        label={label}
        field={field}
        step={{ value: 1, label: '1' }}
        onSubmitEditing={saveCount}
      />
      <Button label={t('common.save')} onPress={saveCount} />
    </>
  );
}

type CountRowProps = {
  label: string;
  sheetTitle: string;
  value: number;
  range: Range;
  /** Returns whether `value` was saved. */
  onSave: (value: number) => boolean;
};

/** A stepper that saves each step. A press on its number opens a field. */
export function CountRow({ label, sheetTitle, value, range, onSave }: CountRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const nameValues = { label: label.toLowerCase(), value };
  return (
    <>
      <ListRow
        title={label}
        trailing={
          <View className="-my-1 flex-row items-center">
            <IconButton
              icon={Minus}
              aria-label={t('exerciseDetail.prescription.decrease', nameValues)}
              disabled={value <= range.min}
              onPress={() => onSave(value - 1)}
            />
            <Pressable
              aria-label={t('exerciseDetail.prescription.edit', nameValues)}
              aria-live="polite"
              className="min-h-11 min-w-14 items-center justify-center"
              onPress={() => setIsSheetOpen(true)}
            >
              <Text variant="cardTitle" isTabular>
                {value}
              </Text>
            </Pressable>
            <IconButton
              icon={Plus}
              aria-label={t('exerciseDetail.prescription.increase', nameValues)}
              disabled={value >= range.max}
              onPress={() => onSave(value + 1)}
            />
          </View>
        }
      />
      <Sheet isOpen={isSheetOpen} title={sheetTitle} onClose={closeSheet}>
        <CountForm
          label={label}
          initialValue={value}
          range={range}
          onSave={(newValue) => onSave(newValue) && closeSheet()}
        />
      </Sheet>
    </>
  );
}
