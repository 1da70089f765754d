import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/doubleTap';
import { isDetached } from '@/domain/activeExercise';
import type { ActiveExercise, ActiveSession } from '@/domain/model';
import { findNextExercise, hasPendingSets } from '@/domain/setChips';

type Selection = {
  sessionExerciseId: string | undefined;
  /** False for an exercise that was already complete when it was expanded. */
  advancesWhenComplete: boolean;
};

function selectNextExercise(session: ActiveSession): Selection {
  return { sessionExerciseId: findNextExercise(session)?.id, advancesWhenComplete: true };
}

/** Returns the exercise that was added or swapped in since `previousSession`. */
function findIncomingExercise(
  session: ActiveSession,
  previousSession: ActiveSession,
): ActiveExercise | undefined {
  const previousIds = previousSession.exercises
    .filter((row) => !isDetached(row))
    .map(({ id }) => id);
  return session.exercises.find((row) => !isDetached(row) && !previousIds.includes(row.id));
}

/**
 * Tracks the expanded exercise. It advances to the next one after its last set is logged, and
 * moves to an exercise that is added or swapped in.
 */
export function useExpandedExercise(session: ActiveSession) {
  const [selection, setSelection] = useState(() => selectNextExercise(session));
  const [previousSession, setPreviousSession] = useState(session);
  const expandedExercise = session.exercises.find(({ id }) => id === selection.sessionExerciseId);
  const isComplete = expandedExercise !== undefined && !hasPendingSets(expandedExercise);

  function expandExercise(sessionExerciseId: string) {
    setSelection({ sessionExerciseId, advancesWhenComplete: false });
  }

  if (!expandedExercise && findNextExercise(session)) setSelection(selectNextExercise(session));
  if (expandedExercise && !isComplete && !selection.advancesWhenComplete) {
    setSelection({ ...selection, advancesWhenComplete: true });
  }
  if (session !== previousSession) {
    setPreviousSession(session);
    const incomingExercise = findIncomingExercise(session, previousSession);
    if (incomingExercise) expandExercise(incomingExercise.id);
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

  return { expandedExercise, expandExercise };
}
