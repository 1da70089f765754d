import { updateExercise } from '@/data/exercises';
import type { AppContext } from '../AppContext';
import { runTransaction } from '../runTransaction';

/** Saves the note of `exerciseId`. An empty `note` removes it. */
export function saveExerciseNote(context: AppContext, exerciseId: string, note: string): void {
  runTransaction(context, () => updateExercise(context.database, exerciseId, { note }));
}
