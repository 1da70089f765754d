import type { LoadType, PersonalRecord, SetValues, Unit } from '@/domain/model';
import { stackPlates, type PlateStack } from '@/domain/plates';
import { convertFromKg, getDisplayWeight } from '@/domain/weight';
import type { Region } from '@/services/Services';
import { i18n } from './i18n';

const MAX_PLATE_REPEAT_COUNT = 2;

/** Creates the functions that format numbers for `region` and weights in `unit`. */
export function createNumberFormatter(region: Region, unit: Unit) {
  // The app's text has Latin digits, and Hermes on iOS ignores the `numberingSystem` option.
  const locale =
    new Intl.NumberFormat(region.languageTag).format(1) === '1'
      ? region.languageTag
      : i18n.language;
  const options = { maximumFractionDigits: 2 };
  const numberFormat = new Intl.NumberFormat(locale, options);
  const inputFormat = new Intl.NumberFormat(locale, { ...options, useGrouping: false });

  /** `6240.5` → `6,240.5` */
  const formatNumber = (value: number) => numberFormat.format(value);

  /** `6240.5` → `6240.5`, which `parseNumberInput` reads. */
  const formatInputNumber = (value: number) => inputFormat.format(value);

  /** `1.25` → `1.25 kg`, for a `value` that is already in `unit`. */
  const formatAmount = (value: number) => `${formatNumber(value)} ${unit}`;

  /** `72.4` → `72.5` */
  const formatWeightValue = (weightKg: number) => formatNumber(getDisplayWeight(weightKg, unit));

  /** `72.4` → `72.5 kg` */
  const formatWeight = (weightKg: number) => `${formatWeightValue(weightKg)} ${unit}`;

  /** `1.25` → `1.25`, for increments and plates. */
  const formatExactWeightValue = (weightKg: number) => formatNumber(convertFromKg(weightKg, unit));

  /** `1.25` → `1.25 kg` */
  const formatExactWeight = (weightKg: number) => `${formatExactWeightValue(weightKg)} ${unit}`;

  /** `-2.5` → `−2.5` */
  const formatWeightChangeValue = (deltaKg: number) =>
    (deltaKg < 0 ? '−' : '+') + formatExactWeightValue(Math.abs(deltaKg));

  /** Formats a weight by its meaning: `72.5 kg`, `Bodyweight`, `+10 kg` or `30 kg assist`. */
  function formatLoad(weightKg: number, loadType: LoadType): string {
    const weight = formatWeight(weightKg);
    if (loadType === 'external') return weight;
    if (weightKg === 0) return i18n.t('training.bodyweight');
    return loadType === 'assisted' ? i18n.t('training.assistance', { weight }) : `+${weight}`;
  }

  /** Lists the reps of consecutive sets after their load: `100 kg × 8, 8 · 80 kg × 10`. */
  function formatSets(sets: SetValues[], loadType: LoadType): string {
    const runs: { load: string; reps: number[] }[] = [];
    for (const { weightKg, reps } of sets) {
      const load = formatLoad(weightKg, loadType);
      const lastRun = runs.at(-1);
      if (lastRun?.load === load) lastRun.reps.push(reps);
      else runs.push({ load, reps: [reps] });
    }
    return runs.map(({ load, reps }) => `${load} × ${reps.join(', ')}`).join(' · ');
  }

  /** `25`, or `3 × 25` for a stack of three plates. */
  const formatPlateStack = ({ size, count }: PlateStack) =>
    count > 1 ? `${count} × ${formatNumber(size)}` : formatNumber(size);

  /** `[25, 25, 25, 1.25]` → `3 × 25 + 1.25` */
  function formatPlates(plates: number[]): string {
    if (plates.length === 0) return i18n.t('guidance.plates.noPlates');
    return stackPlates(plates, MAX_PLATE_REPEAT_COUNT).map(formatPlateStack).join(' + ');
  }

  const formatRecordValue = ({ metric, value }: PersonalRecord) =>
    metric === 'reps' ? formatNumber(value) : formatWeight(value);

  return {
    unit,
    formatNumber,
    formatInputNumber,
    formatAmount,
    formatWeightValue,
    formatWeight,
    formatExactWeightValue,
    formatExactWeight,
    formatWeightChangeValue,
    formatLoad,
    formatSets,
    formatPlateStack,
    formatPlates,
    formatRecordValue,
  };
}
