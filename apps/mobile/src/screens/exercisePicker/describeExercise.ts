import type { Exercise } from '@/domain/model';
import { formatMuscles } from '@/i18n/formatMuscles';
import { capitalizeText } from '@/i18n/formatText';
import { i18n } from '@/i18n/i18n';

/** Returns `Lats, upper back · Barbell`, followed by `Custom` for a custom exercise. */
export function describeExercise({ muscles, equipment, isCustom }: Exercise): string {
  const parts = [
    capitalizeText(formatMuscles(muscles)),
    equipment && i18n.t(`training.equipment.${equipment}`),
    isCustom && i18n.t('exercisePicker.custom'),
  ];
  return parts.filter(Boolean).join(' · ');
}
