import type { ActiveExercise, ActiveSession, Prescription, SessionExercisePlan } from './model';

/** Returns the slot that shares its weight and prescription with `plan`, or null when none does. */
export function getFollowedSlotId(plan: SessionExercisePlan): string | null {
  return plan.isTodayOnly ? null : plan.slotId;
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
