import type { ActiveExercise } from '@/domain/model';
import { hasPendingSets } from '@/domain/setChips';
import { getExerciseTargets, suggestWeightIncrease } from '@/domain/weightSuggestions';
import { useAppState } from '@/hooks/useAppState';

/** Returns whether the last session qualifies the pending sets for a weight increase. */
export function useIsIncreaseSuggested(activeExercise: ActiveExercise): boolean {
  const settings = useAppState((state) => state.settings);
  const { isLastPlanComplete, previousSets } = activeExercise;
  return (
    isLastPlanComplete &&
    hasPendingSets(activeExercise) &&
    suggestWeightIncrease(getExerciseTargets(activeExercise, settings), previousSets) !== null
  );
}
