import type {
  ActiveExercise,
  ActiveSession,
  Prescription,
  SessionExerciseDetail,
  SessionExercisePlan,
} from './model';
import { calculateSlotWeightKg } from './weight';

/** Returns the slot that shares its weight and prescription with `plan`, or null when none does. */
export function getFollowedSlotId(plan: SessionExercisePlan): string | null {
  return plan.isTodayOnly ? null : plan.slotId;
}

/** Returns whether `plan` was swapped out or removed, and remains only for its logged sets. */
export function isDetached({ slotId, isTodayOnly }: SessionExercisePlan): boolean {
  return slotId === null && !isTodayOnly;
}

/** Returns the weight at which the exercise of `detail` starts its next session. */
export function calculateNextWeightKg({
  weightKg,
  workingSets,
  exercise,
}: SessionExerciseDetail): number {
  return calculateSlotWeightKg(weightKg, workingSets, exercise.loadType);
}

export function findExerciseOfSet(
  session: ActiveSession,
  setEntryId: string | null,
): ActiveExercise | undefined {
  return session.exercises.find(({ workingSets }) =>
    workingSets.some((entry) => entry.id === setEntryId),
  );
}

export function pickPrescription({
  sets,
  repMin,
  repMax,
  incrementKg,
  restMode,
}: Prescription): Prescription {
  return { sets, repMin, repMax, incrementKg, restMode };
}

/** Returns the fields of `plan` under `prescription`. A new set count replaces the added sets. */
export function applyPrescription(
  plan: SessionExercisePlan,
  prescription: Prescription,
): Prescription & Pick<SessionExercisePlan, 'addedSetCount'> {
  return {
    ...pickPrescription(prescription),
    addedSetCount: prescription.sets === plan.sets ? plan.addedSetCount : 0,
  };
}
