import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/model';
import { convertFromKg, convertToKg, getDisplayWeight } from '@/domain/weight';
import { useFormatter } from '@/hooks/useFormatter';
import { NumberField, type NumberFieldProps } from './NumberField';

type WeightFieldProps = Pick<NumberFieldProps, 'field' | 'autoFocus' | 'onSubmitEditing'> & {
  exercise: Exercise;
  incrementKg: number;
};

/** The field for an exercise's weight. Its hint tells what the weight means and how it is rounded. */
export function WeightField({ exercise, incrementKg, ...props }: WeightFieldProps) {
  const { t } = useTranslation();
  const { unit, formatWeight, formatExactWeight } = useFormatter();
  const { value } = props.field;

  const hints: string[] = [];
  if (exercise.loadType !== 'external') hints.push(t(`training.weightHint.${exercise.loadType}`));
  else if (exercise.equipment === 'dumbbell') hints.push(t('training.weightHint.perHand'));
  if (value !== null && value !== getDisplayWeight(convertToKg(value, unit), unit)) {
    hints.push(t('training.shownAs', { weight: formatWeight(convertToKg(value, unit)) }));
  }

  return (
    <NumberField
      label={t('training.weight')}
      inputMode="decimal"
      hint={hints.length > 0 ? hints.join(' · ') : undefined}
      step={{ value: convertFromKg(incrementKg, unit), label: formatExactWeight(incrementKg) }}
      {...props}
    />
  );
}
