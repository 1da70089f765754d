import type { LoadType, PersonalRecord, RecordMetric, SetValues } from './model';
import { estimateOneRepMaxKg } from './totals';
import { isHigherLoad, isSameWeight } from './weight';

export const RECORD_METRICS: Record<LoadType, RecordMetric[]> = {
  external: ['weight', 'oneRepMax'],
  bodyweight: ['reps', 'addedWeight'],
  assisted: ['assistance'],
};

/** Returns whether `value` beats `reference` by at least the weight tolerance. */
export function isBetterValue(metric: RecordMetric, value: number, reference: number): boolean {
  if (metric === 'reps') return value > reference;
  return isHigherLoad(value, reference, metric === 'assistance' ? 'assisted' : 'external');
}

/** Returns whether `value` is a record. A first value, a first external load and a tie are not. */
export function isRecord(
  metric: RecordMetric,
  value: number,
  previousBest: number | null,
): boolean {
  if (previousBest === null) return false;
  const isFirstLoad = previousBest === 0 && RECORD_METRICS.external.includes(metric);
  return !isFirstLoad && isBetterValue(metric, value, previousBest);
}

/** Returns the first of `sets` that has a rep and reaches the value of the record. */
export function findRecordSet<Entry extends SetValues>(
  { metric, value }: PersonalRecord,
  sets: Entry[],
): Entry | undefined {
  return sets.find((set) => {
    if (set.reps === 0) return false;
    if (metric === 'reps') return set.reps === value;
    return isSameWeight(metric === 'oneRepMax' ? estimateOneRepMaxKg(set) : set.weightKg, value);
  });
}
