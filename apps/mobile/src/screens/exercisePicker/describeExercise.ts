import type { Exercise } from '@/domain/model';
import { i18n } from '@/i18n/i18n';

/** Returns `Lats, Upper back · Barbell`, followed by `Custom` for a custom exercise. */
export function describeExercise({ muscles, equipment, isCustom }: Exercise): string {
  const parts = [
    muscles.map((muscle) => i18n.t(`training.muscle.${muscle}`)).join(', '),
    equipment && i18n.t(`training.equipment.${equipment}`),
    isCustom && i18n.t('exercisePicker.custom'),
  ];
  return parts.filter(Boolean).join(' · ');
}
