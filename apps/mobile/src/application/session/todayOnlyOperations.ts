import { readExercise } from '@/data/exercises';
import { readKnownWeight } from '@/data/knownWeights';
import { readProgramSlots } from '@/data/programSlots';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { updateSessionExercise } from '@/data/sessionExercises';
import { applyPrescription } from '@/domain/activeExercise';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
import { listUnavailableAdditionIds, listUnavailableSwapIds } from '@/domain/exerciseAvailability';
import type { Prescription } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { addSessionExercise } from './addSessionExercise';
import { detachSessionExercise } from './detachSessionExercise';
import { editActiveExercise, editActiveSession, requireSessionExercise } from './editActiveSession';
import { replaceSessionExercise } from './replaceSessionExercise';
import { saveSessionOrder } from './saveSessionOrder';

function assertExerciseAvailable(exerciseId: string, unavailableIds: string[]): void {
  if (unavailableIds.includes(exerciseId)) {
    throw new Error(`Exercise ${exerciseId} is already in the active session or in its day`);
  }
}

/** Appends `exerciseId` to the active session, with the default prescription and its known weight. */
export function addExerciseForToday(context: AppContext, exerciseId: string): void {
  const { database } = context;
  editActiveSession(context, (session) => {
    const slots = readProgramSlots(database, session.day);
    assertExerciseAvailable(exerciseId, listUnavailableAdditionIds(slots, session.exercises));
    addSessionExercise(context, session, {
      ...DEFAULT_PRESCRIPTION,
      ...readKnownWeight(database, exerciseId),
      exercise: readExercise(database, exerciseId),
      slotId: null,
      isTodayOnly: true,
      position: session.exercises.length,
    });
  });
}

/** Removes an exercise without a slot from the active session. Its logged sets stay. */
export function removeExerciseForToday(context: AppContext, sessionExerciseId: string): void {
  const { database } = context;
  editActiveSession(context, (session) => {
    const row = requireSessionExercise(session.exercises, sessionExerciseId);
    if (row.slotId !== null) {
      throw new Error(`Cannot remove session exercise ${row.id}: it has slotId ${row.slotId}`);
    }
    detachSessionExercise(database, row);
    saveSessionOrder(database, readSessionExerciseDetails(database, session.id));
  });
}

/** Replaces an exercise of the active session with `exerciseId`, without changing the program. */
export function swapExerciseForToday(
  context: AppContext,
  sessionExerciseId: string,
  exerciseId: string,
): void {
  editActiveSession(context, (session) => {
    const replaced = requireSessionExercise(session.exercises, sessionExerciseId);
    const slots = readProgramSlots(context.database, session.day);
    assertExerciseAvailable(exerciseId, listUnavailableSwapIds(slots, session.exercises, replaced));
    replaceSessionExercise(context, session, replaced, exerciseId);
  });
}

/** Changes the prescription of a today-only exercise of the active session. */
export function changePrescriptionForToday(
  context: AppContext,
  sessionExerciseId: string,
  changes: Partial<Prescription>,
): void {
  editActiveExercise(context, sessionExerciseId, (row) =>
    updateSessionExercise(context.database, row.id, applyPrescription(row, { ...row, ...changes })),
  );
}
