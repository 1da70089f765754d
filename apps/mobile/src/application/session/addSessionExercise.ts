import { insertSessionExercise } from '@/data/sessionExercises';
import { pickPrescription } from '@/domain/activeExercise';
import type { Exercise, Prescription, Session, SessionExercisePlan } from '@/domain/model';
import { deriveSessionExerciseFields } from '@/domain/totals';
import type { AppContext } from '../AppContext';

type SessionExerciseDraft = Prescription &
  Pick<SessionExercisePlan, 'slotId' | 'isTodayOnly' | 'position' | 'weightKg'> & {
    exercise: Exercise;
  };

/** Inserts an exercise without sets into `session`. Call it inside a transaction. */
export function addSessionExercise(
  { database, services }: AppContext,
  session: Session,
  draft: SessionExerciseDraft,
): void {
  const { exercise, slotId, isTodayOnly, position, weightKg } = draft;
  insertSessionExercise(database, {
    ...pickPrescription(draft),
    ...deriveSessionExerciseFields(session, [], exercise.loadType),
    id: services.createId(),
    sessionId: session.id,
    exerciseId: exercise.id,
    slotId,
    isTodayOnly,
    position,
    addedSetCount: 0,
    startingWeightKg: weightKg,
    weightKg,
  });
}
