import { isDetached } from './activeExercise';
import type { ProgramSlot, SessionExercisePlan } from './model';

/** Returns the exercises that cannot be added to a session with `rows`, whose day has `slots`. */
export function listUnavailableAdditionIds(
  slots: ProgramSlot[],
  rows: SessionExercisePlan[],
): string[] {
  return [...slots, ...rows].map(({ exerciseId }) => exerciseId);
}

/**
 * Returns the exercises that cannot replace `replaced`. The exercise of its own slot and detached
 * exercises stay available, so that a swap can be reverted.
 */
export function listUnavailableSwapIds(
  slots: ProgramSlot[],
  rows: SessionExercisePlan[],
  replaced: Pick<SessionExercisePlan, 'exerciseId' | 'slotId'>,
): string[] {
  const otherSlots = slots.filter(({ id }) => id !== replaced.slotId);
  const otherRows = rows.filter(
    (row) => !isDetached(row) && (row.slotId === null || row.slotId !== replaced.slotId),
  );
  return [replaced.exerciseId, ...listUnavailableAdditionIds(otherSlots, otherRows)];
}
