import { useEffect, useState } from 'react';
import type { ActiveSession } from '@/domain/model';
import { findNextExercise, hasPendingSets } from '@/domain/setChips';
import { DOUBLE_TAP_INTERVAL_MS } from './doubleTap';

type Selection = {
  sessionExerciseId: string | undefined;
  /** False for an exercise that was already complete when it was expanded. */
  advancesWhenComplete: boolean;
};

function selectNextExercise(session: ActiveSession): Selection {
  return { sessionExerciseId: findNextExercise(session)?.id, advancesWhenComplete: true };
}

/** Tracks the expanded exercise, and advances to the next one after its last set is logged. */
export function useExpandedExercise(session: ActiveSession) {
  const [selection, setSelection] = useState(() => selectNextExercise(session));
  const expandedExercise = session.exercises.find(({ id }) => id === selection.sessionExerciseId);
  const isComplete = expandedExercise !== undefined && !hasPendingSets(expandedExercise);

  if (!expandedExercise && findNextExercise(session)) setSelection(selectNextExercise(session));
  if (expandedExercise && !isComplete && !selection.advancesWhenComplete) {
    setSelection({ ...selection, advancesWhenComplete: true });
  }

  useEffect(() => {
    if (!isComplete || !selection.advancesWhenComplete) return;
    // The delay keeps the layout still, so that a double tap cannot reach another control.
    const timeoutId = setTimeout(
      () => setSelection(selectNextExercise(session)),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isComplete, selection, session]);

  return {
    expandedExercise,
    expandExercise: (sessionExerciseId: string) =>
      setSelection({ sessionExerciseId, advancesWhenComplete: false }),
  };
}
