import type { Exercise, Prescription } from '@/domain/model';
import { i18n } from './i18n';

/** `67` → `1:07`, `3725` → `1:02:05` */
export function formatClock(totalSec: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padNumber(totalSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `3000` → `50`, `20` → `<1` */
export function formatMinutes(durationSec: number): string {
  return durationSec < 60 ? '<1' : String(Math.round(durationSec / 60));
}

/** `3000` → `50 min`, `null` → `—` */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) return i18n.t('common.noValue');
  return `${formatMinutes(durationSec)} ${i18n.t('training.minuteUnit')}`;
}

/** Returns `3 × 8–12`, or `5 × 5` when the range is a single number. */
export function formatPrescription({
  sets,
  repMin,
  repMax,
}: Pick<Prescription, 'sets' | 'repMin' | 'repMax'>): string {
  return repMin === repMax ? `${sets} × ${repMin}` : `${sets} × ${repMin}–${repMax}`;
}

export function formatExerciseName({
  name,
  deletedAt,
}: Pick<Exercise, 'name' | 'deletedAt'>): string {
  return deletedAt ? i18n.t('training.deletedExercise', { name }) : name;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
