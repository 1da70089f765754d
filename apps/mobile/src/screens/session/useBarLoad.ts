import type { ActiveExercise } from '@/domain/model';
import { calculatePlatesPerSide, isBarbellExercise, type BarLoad } from '@/domain/plates';
import { useBarbell } from '@/hooks/useBarbell';

/** Returns the plates for the exercise's weight, or null when it has no plate line. */
export function useBarLoad({ exercise, weightKg }: ActiveExercise): BarLoad | null {
  const barbell = useBarbell();
  return isBarbellExercise(exercise) ? calculatePlatesPerSide(weightKg, barbell) : null;
}
