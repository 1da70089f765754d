import type {
  ActiveExercise,
  ActiveSession,
  Prescription,
  SessionExerciseDetail,
  SessionExercisePlan,
} from './model';
import { calculateSlotWeightKg, isHigherLoad, isWeightUnset } from './weight';

/** Returns the slot that shares its weight and prescription with `plan`, or null when none does. */
export function getFollowedSlotId(plan: SessionExercisePlan): string | null {
  return plan.isTodayOnly ? null : plan.slotId;
}

/** Returns whether `plan` was swapped out or removed, and remains only for its logged sets. */
export function isDetached({ slotId, isTodayOnly }: SessionExercisePlan): boolean {
  return slotId === null && !isTodayOnly;
}

/** Returns the weight of the pending sets. An exercise that never had one follows its last set. */
export function getPendingWeightKg(detail: SessionExerciseDetail): number {
  const { startingWeightKg, weightKg, workingSets, exercise } = detail;
  if (weightKg > 0 || !isWeightUnset(startingWeightKg, exercise.loadType)) return weightKg;
  return workingSets.filter((entry) => entry.weightKg > 0).at(-1)?.weightKg ?? 0;
}

/** Returns the weight at which the exercise of `detail` starts its next session. */
export function calculateNextWeightKg({
  weightKg,
  workingSets,
  exercise,
}: SessionExerciseDetail): number {
  return calculateSlotWeightKg(weightKg, workingSets, exercise.loadType);
}

/** Returns whether a logged set has a higher load than both `weightKg` and `startingWeightKg`. */
export function isNextWeightRaisedBySet(detail: SessionExerciseDetail): boolean {
  const nextWeightKg = calculateNextWeightKg(detail);
  return [detail.weightKg, detail.startingWeightKg].every((weightKg) =>
    isHigherLoad(nextWeightKg, weightKg, detail.exercise.loadType),
  );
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
