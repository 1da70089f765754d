import { swapExercise } from '@/application/program/swapExercise';
import {
  addExerciseForToday,
  changePrescriptionForToday,
  removeExerciseForToday,
  swapExerciseForToday,
} from '@/application/session/todayOnlyOperations';
import { readSwapOptions } from '@/data/swapOptions';
import { isDetached } from '@/domain/activeExercise';
import { listUnavailableAdditionIds } from '@/domain/exerciseAvailability';
import { hasPendingSets } from '@/domain/setChips';
import { indexArbitrary, prescriptionChangeArbitrary, selectItem } from './arbitraries';
import { listActiveExercises, listActiveSessions, listDaySlots, listPickerIds } from './targets';

/** Returns what the swap sheet and its picker offer for one of the rows that satisfy `canSwap`. */
function listSwaps(context, rowIndex, canSwap) {
  const row = selectItem(listActiveExercises(context).filter(canSwap), rowIndex);
  if (!row) return [];
  const { day } = context.store.getState().activeSession;
  const { alternatives, unavailableIds } = readSwapOptions(context.database, day, row);
  return [...alternatives.map(({ exercise }) => exercise.id), ...listPickerIds(context)]
    .filter((exerciseId) => !unavailableIds.includes(exerciseId))
    .map((exerciseId) => ({ row, exerciseId }));
}

export const TODAY_ONLY_COMMANDS = {
  addExerciseForToday: {
    frequency: 2,
    listTargets: (context) =>
      listActiveSessions(context).flatMap(({ day, exercises }) =>
        listPickerIds(context, listUnavailableAdditionIds(listDaySlots(context, day), exercises)),
      ),
    run: (context, { target }) => addExerciseForToday(context, target),
  },
  removeExerciseForToday: {
    frequency: 2,
    listTargets: (context) =>
      listActiveExercises(context).filter((row) => row.slotId === null && hasPendingSets(row)),
    run: (context, { target }) => removeExerciseForToday(context, target.id),
  },
  changePrescriptionForToday: {
    frequency: 2,
    input: prescriptionChangeArbitrary,
    listTargets: (context) => listActiveExercises(context).filter((row) => row.isTodayOnly),
    run: (context, { target, input }) => changePrescriptionForToday(context, target.id, input),
  },
};

export const SWAP_COMMANDS = {
  swapExerciseForToday: {
    frequency: 4,
    input: indexArbitrary,
    listTargets: (context, rowIndex) => listSwaps(context, rowIndex, (row) => !isDetached(row)),
    run: (context, { target }) => swapExerciseForToday(context, target.row.id, target.exerciseId),
  },
  swapExerciseFromSession: {
    frequency: 2,
    input: indexArbitrary,
    listTargets: (context, rowIndex) => listSwaps(context, rowIndex, (row) => row.slotId !== null),
    run: (context, { target }) => swapExercise(context, target.row.slotId, target.exerciseId),
  },
};
