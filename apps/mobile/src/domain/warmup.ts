import type { SetEntry, SetValues } from './model';
import { findNearestLoad, type Barbell } from './plates';
import type { SetChip } from './setChips';
import { isHigherLoad } from './weight';

const WARMUP_STEPS = [
  { fraction: 0.4, reps: 10 },
  { fraction: 0.6, reps: 5 },
  { fraction: 0.8, reps: 3 },
];

/** What makes a weight loadable: the plates of a barbell, or a multiple of an increment. */
type LoadingRule = { barbell: Barbell } | { incrementKg: number };

function roundToLoadableKg(weightKg: number, rule: LoadingRule): number {
  return 'barbell' in rule
    ? findNearestLoad(weightKg, rule.barbell).loadedWeightKg
    : Math.round(weightKg / rule.incrementKg) * rule.incrementKg;
}

/** Returns up to three sets whose loadable weights rise strictly toward `workingWeightKg`. */
export function buildWarmupSets(workingWeightKg: number, rule: LoadingRule): SetValues[] {
  const sets: SetValues[] = [];
  for (const { fraction, reps } of WARMUP_STEPS) {
    const weightKg = roundToLoadableKg(workingWeightKg * fraction, rule);
    const isAbovePrevious = isHigherLoad(weightKg, sets.at(-1)?.weightKg ?? 0, 'external');
    const isBelowWorking = isHigherLoad(workingWeightKg, weightKg, 'external');
    if (isAbovePrevious && isBelowWorking) sets.push({ weightKg, reps });
  }
  return sets;
}

/** Returns `loggedSets`, and each of `suggestedSets` whose index is not logged, by `setIndex`. */
export function mergeWarmupSets(suggestedSets: SetValues[], loggedSets: SetEntry[]): SetChip[] {
  const pendingChips = suggestedSets
    .map((values, setIndex) => ({ ...values, setIndex, entry: null }))
    .filter(({ setIndex }) => !loggedSets.some((entry) => entry.setIndex === setIndex));
  const loggedChips = loggedSets.map((entry) => ({ ...entry, entry }));
  return [...loggedChips, ...pendingChips].sort(
    (first, second) => first.setIndex - second.setIndex,
  );
}
