import type { Day, Exercise } from '@/domain/model';

export const SWAP_SCOPES = ['today', 'program'] as const;

export type SwapScope = (typeof SWAP_SCOPES)[number];

/** The exercise that a swap replaces. With both ids, the user chooses the scope. */
export type SwapTarget = {
  day: Day;
  exercise: Exercise;
  /** Required for the scope `program`. */
  slotId: string | null;
  /** Required for the scope `today`. */
  sessionExerciseId: string | null;
  initialScope: SwapScope;
};
