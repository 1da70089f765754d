import { IconButton, TextField, type TextFieldProps } from '@trisplit/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { NumberFieldState } from '@/hooks/useNumberField';

export type NumberFieldProps = Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoFocus' | 'inputMode' | 'onSubmitEditing'
> & {
  field: NumberFieldState;
  /** The change per press of − or +, and its spoken form, such as `1 rep`. */
  step: { value: number; label: string };
};

export function NumberField({ field, step, ...props }: NumberFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLarge
      selectTextOnFocus
      inputMode="numeric"
      value={field.text}
      suffix={field.unit}
      errorMessage={field.errorMessage}
      onChangeText={field.changeText}
      accessory={
        <>
          <IconButton
            icon={Minus}
            aria-label={t('common.field.subtract', { amount: step.label })}
            onPress={() => field.stepValue(-step.value)}
          />
          <IconButton
            icon={Plus}
            aria-label={t('common.field.add', { amount: step.label })}
            onPress={() => field.stepValue(step.value)}
          />
        </>
      }
      {...props}
    />
  );
}
