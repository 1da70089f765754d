import { clamp, WEIGHT_KG_RANGE } from '@/domain/limits';
import { convertFromKg, convertRangeFromKg, convertToKg } from '@/domain/weight';
import { useAppState } from './useAppState';
import { useNumberField, type NumberFieldState } from './useNumberField';

type WeightFieldState = NumberFieldState & {
  /** Like `validateValue`, in kg. An unchanged field returns the initial weight exactly. */
  validateWeightKg: () => number | null;
};

/** Holds a weight that is typed in the display unit and stored in kg. */
export function useWeightField(
  initialWeightKg: number,
  rangeKg = WEIGHT_KG_RANGE,
): WeightFieldState {
  const unit = useAppState((state) => state.settings.unit);
  const initialValue = convertFromKg(initialWeightKg, unit);
  const field = useNumberField(
    initialValue,
    { ...convertRangeFromKg(rangeKg, unit), isInteger: false },
    unit,
  );

  function validateWeightKg() {
    const value = field.validateValue();
    if (value === null) return null;
    // The bounds are rounded in the display unit, so a valid value can convert to just outside them.
    return value === initialValue ? initialWeightKg : clamp(convertToKg(value, unit), rangeKg);
  }

  return { ...field, validateWeightKg };
}
