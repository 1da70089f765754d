import type { Muscle } from '@/domain/model';
import { i18n } from './i18n';

/** `['lats', 'upperBack']` → `lats, upper back` */
export function formatMuscles(muscles: Muscle[]): string {
  return muscles.map((muscle) => i18n.t(`training.muscle.${muscle}`).toLowerCase()).join(', ');
}
