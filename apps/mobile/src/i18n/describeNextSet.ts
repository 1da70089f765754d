import type { ActiveSession } from '@/domain/model';
import { countSetChips, findNextExercise, findNextSetChip } from '@/domain/setChips';
import { isWeightUnset } from '@/domain/weight';
import type { Formatter } from './getFormatter';
import { i18n } from './i18n';

/** Names the set that follows the rest: `Bench Press, set 3 of 3, 72.5 kg`. */
export function describeNextSet(session: ActiveSession, formatter: Formatter): string {
  const activeExercise = findNextExercise(session);
  const chip = activeExercise && findNextSetChip(activeExercise);
  if (!chip) return i18n.t('rest.allSetsDone');

  const { name, loadType } = activeExercise.exercise;
  const description = i18n.t('rest.nextSet', {
    exercise: name,
    number: chip.setIndex + 1,
    setCount: countSetChips(activeExercise),
  });
  if (isWeightUnset(chip.weightKg, loadType)) return description;
  return `${description}, ${formatter.formatLoad(chip.weightKg, loadType)}`;
}
