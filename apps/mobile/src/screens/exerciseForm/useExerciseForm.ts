import { useToast } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { AppContext } from '@/application/AppContext';
import { deleteCustomExercise } from '@/application/exercises/deleteCustomExercise';
import { saveCustomExercise } from '@/application/exercises/saveCustomExercise';
import { readExercise, readExercises } from '@/data/exercises';
import { hasChanges } from '@/data/hasChanges';
import { createExerciseDraft, findNameError, type ExerciseDraft } from '@/domain/customExercise';
import { createExercise } from '@/domain/defaults';
import type { Exercise } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useQuery } from '@/hooks/useQuery';
import type { RootStackParamList } from '@/navigation/routes';
import { useDiscardConfirmation } from './useDiscardConfirmation';

type ExerciseFormParams = RootStackParamList['ExerciseForm'];

/** The form and the screen that opened it: the picker, or the details of the exercise. */
const FORM_AND_OPENER_COUNT = 2;

function getInitialExercise(
  { database, services, store }: AppContext,
  params: ExerciseFormParams,
): Exercise {
  if ('exerciseId' in params) return readExercise(database, params.exerciseId);
  return createExercise({
    id: services.createId(),
    name: params.initialName,
    category: store.getState().exercisePickerRequest?.day ?? 'none',
    createdAt: services.getCurrentTime(),
  });
}

/** Holds the draft of a custom exercise, and closes the form after saving or deleting it. */
export function useExerciseForm(params: ExerciseFormParams) {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();
  const [initialDraft] = useState(() => createExerciseDraft(getInitialExercise(context, params)));
  const [draft, setDraft] = useState(initialDraft);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [isWriting, setIsWriting] = useState(false);
  const nameError = findNameError(draft, useQuery(readExercises));
  const popScreens = useDiscardConfirmation(hasChanges(initialDraft, draft));
  const isNew = 'initialName' in params;

  /** Returns whether `write` succeeded. The form then stays busy, so that it is submitted once. */
  async function runWrite(write: () => Promise<void>): Promise<boolean> {
    Keyboard.dismiss();
    setIsWriting(true);
    try {
      await context.services.waitForPaint();
      await write();
      return true;
    } catch (error) {
      context.services.logError(error);
      showToast({ message: t('common.saveFailed'), isError: true });
      setIsWriting(false);
      return false;
    }
  }

  async function saveExercise() {
    if (nameError) {
      setInvalidSubmitCount(invalidSubmitCount + 1);
      return;
    }
    if (!(await runWrite(() => saveCustomExercise(context, draft)))) return;
    popScreens(isNew ? FORM_AND_OPENER_COUNT : 1);
    if (isNew) context.store.getState().exercisePickerRequest?.onSelect(draft.id);
  }

  async function deleteExercise() {
    if (!(await runWrite(() => deleteCustomExercise(context, draft.id)))) return;
    popScreens(FORM_AND_OPENER_COUNT);
    showToast({ message: t('exerciseForm.delete.done', { name: initialDraft.name }) });
  }

  return {
    draft,
    initialName: initialDraft.name,
    isNew,
    isWriting,
    invalidSubmitCount,
    // A name is briefly blank or a duplicate while it is typed, so those errors wait for a submit.
    nameError: invalidSubmitCount > 0 || nameError?.kind === 'tooLong' ? nameError : undefined,
    changeDraft: (changes: Partial<ExerciseDraft>) =>
      setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    saveExercise,
    deleteExercise,
  };
}
