import { listUnavailableSwapIds } from '@/domain/exerciseAvailability';
import type { Day, Exercise, SessionExercisePlan } from '@/domain/model';
import type { Database } from './database';
import { readExercise } from './exercises';
import { readKnownWeight } from './knownWeights';
import { readProgramSlots } from './programSlots';
import { findActiveSession } from './sessionDetails';

export type SwapAlternative = {
  exercise: Exercise;
  weightKg: number;
  /** True for the slot's own exercise, which is listed while a today-only exercise substitutes it. */
  isInSlot: boolean;
};

type SwapOptions = { alternatives: SwapAlternative[]; unavailableIds: string[] };

/** Returns the alternatives to `replaced` on `day`, and the exercises that cannot replace it. */
export function readSwapOptions(
  database: Database,
  day: Day,
  replaced: Pick<SessionExercisePlan, 'exerciseId' | 'slotId'>,
): SwapOptions {
  const slots = readProgramSlots(database, day);
  const session = findActiveSession(database);
  const unavailableIds = listUnavailableSwapIds(
    slots,
    session?.day === day ? session.exercises : [],
    replaced,
  );
  const slot = slots.find(({ id }) => id === replaced.slotId);
  if (!slot) return { alternatives: [], unavailableIds };

  const alternatives = [
    { exercise: slot.exercise, weightKg: slot.weightKg, isInSlot: true },
    ...slot.alternativeIds.map((id) => ({
      exercise: readExercise(database, id),
      weightKg: readKnownWeight(database, id).weightKg,
      isInSlot: false,
    })),
  ].filter(({ exercise }) => exercise.id !== replaced.exerciseId);
  return { alternatives, unavailableIds };
}
