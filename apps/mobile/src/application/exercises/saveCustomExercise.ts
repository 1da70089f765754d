import { insertExercise, readExercises, updateExercise } from '@/data/exercises';
import { recalculateExerciseTotals } from '@/data/recalculateTotals';
import { findNameError, parseName, type ExerciseDraft } from '@/domain/customExercise';
import { createExercise } from '@/domain/defaults';
import type { AppContext } from '../AppContext';
import { removeUnusedPhotos } from '../removeUnusedPhotos';
import { runTransaction } from '../runTransaction';
import { editActiveExercise } from '../session/editActiveSession';

function upsertExercise(
  { database, services }: AppContext,
  fields: Omit<ExerciseDraft, 'newPhotoBase64'>,
): void {
  const storedExercises = readExercises(database);
  const nameError = findNameError(fields, storedExercises);
  if (nameError)
    throw new Error(`Cannot save exercise ${fields.id}: name error "${nameError.kind}"`);

  const stored = storedExercises.find(({ id }) => id === fields.id);
  if (!stored) {
    insertExercise(database, createExercise({ ...fields, createdAt: services.getCurrentTime() }));
    return;
  }
  if (!stored.isCustom) throw new Error(`Cannot save exercise ${fields.id}: isCustom is false`);
  updateExercise(database, fields.id, fields);
  if (fields.loadType !== stored.loadType) recalculateExerciseTotals(database, fields.id);
}

/**
 * Runs `write` in one transaction. During a session, a slot has the highest load of its exercise,
 * which depends on `loadType`, so the slot's weight is updated too.
 */
function editExercise(context: AppContext, exerciseId: string, write: () => void): void {
  const { activeSession } = context.store.getState();
  const activeExercise = activeSession?.exercises.find((row) => row.exerciseId === exerciseId);
  if (activeExercise) editActiveExercise(context, activeExercise.id, write);
  else runTransaction(context, write);
}

/** Creates or updates a custom exercise. Whether it succeeds or rejects, no unused photo remains. */
export async function saveCustomExercise(
  context: AppContext,
  { newPhotoBase64, ...draft }: ExerciseDraft,
): Promise<void> {
  const { createId, photoStore } = context.services;
  const fields = { ...draft, name: parseName(draft.name) };
  try {
    if (newPhotoBase64 !== null) {
      fields.photoFileName = `${createId()}.jpg`;
      await photoStore.writeBase64(fields.photoFileName, newPhotoBase64);
    }
    editExercise(context, fields.id, () => upsertExercise(context, fields));
  } finally {
    await removeUnusedPhotos(context);
  }
}
