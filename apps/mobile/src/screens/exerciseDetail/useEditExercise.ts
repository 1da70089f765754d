import type { Exercise } from '@/domain/model';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Returns the function that opens the form of `exercise`, or undefined when it is not editable. */
export function useEditExercise({ id, isCustom, deletedAt }: Exercise): (() => void) | undefined {
  const navigation = useRootNavigation();
  if (!isCustom || deletedAt) return undefined;
  return () => navigation.navigate('ExerciseForm', { exerciseId: id });
}
