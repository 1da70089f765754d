import type { Database } from '@/data/database';
import { findExercise, readExercise } from '@/data/exercises';
import { findProgramSlot } from '@/data/programSlots';
import { findActiveSession } from '@/data/sessionDetails';
import { getFollowedSlotId, isDetached } from '@/domain/activeExercise';
import type { ActiveExercise, Day, Exercise, ProgramSlot } from '@/domain/model';
import type { RootStackParamList } from '@/navigation/routes';

/** Where an exercise is prescribed: a slot with the session row that follows it, or a today-only row. */
export type ExercisePlan = { day: Day } & (
  | { slot: ProgramSlot; activeExercise: ActiveExercise | undefined }
  | { slot: undefined; activeExercise: ActiveExercise }
);

/** What the screen shows. Without `plan` it has no slot controls. */
export type ExerciseSubject = { exercise: Exercise; plan?: ExercisePlan };

/** Returns the row that holds the prescription and weight of the exercise's next set. */
export function getPlannedValues(plan: ExercisePlan): ActiveExercise | ProgramSlot {
  if (!plan.slot) return plan.activeExercise;
  return plan.activeExercise ?? plan.slot;
}

function findCatalogSubject(database: Database, exerciseId: string): ExerciseSubject | undefined {
  const exercise = findExercise(database, exerciseId);
  return exercise && { exercise };
}

function findSlotSubject(database: Database, slotId: string): ExerciseSubject | undefined {
  const slot = findProgramSlot(database, slotId);
  if (!slot) return undefined;
  const activeExercise = findActiveSession(database)?.exercises.find(
    (row) => getFollowedSlotId(row) === slotId,
  );
  return {
    exercise: readExercise(database, slot.exerciseId),
    plan: { day: slot.day, slot, activeExercise },
  };
}

function findSessionSubject(
  database: Database,
  sessionExerciseId: string,
): ExerciseSubject | undefined {
  const session = findActiveSession(database);
  const activeExercise = session?.exercises.find(({ id }) => id === sessionExerciseId);
  if (!session || !activeExercise) return undefined;

  const { exercise } = activeExercise;
  if (isDetached(activeExercise)) return { exercise };
  const slotId = getFollowedSlotId(activeExercise);
  const slot = slotId === null ? undefined : findProgramSlot(database, slotId);
  return { exercise, plan: { day: session.day, slot, activeExercise } };
}

/** Resolves the route's parameters. Returns undefined when the row with `id` no longer exists. */
export function findExerciseSubject(
  database: Database,
  { source, id }: RootStackParamList['ExerciseDetail'],
): ExerciseSubject | undefined {
  switch (source) {
    case 'catalog':
      return findCatalogSubject(database, id);
    case 'slot':
      return findSlotSubject(database, id);
    case 'session':
      return findSessionSubject(database, id);
  }
}
