import { findMaxBy, sumBy } from './collections';
import type { ActiveExercise, ActiveSession, SetEntry, SetValues } from './model';
import { calculateTargetReps } from './targetReps';

/** A working set of the active session: its logged values, or its targets while `entry` is null. */
export type SetChip = SetValues & { setIndex: number; entry: SetEntry | null };

/** Returns the number of chips: the planned sets, extended to include every logged set. */
export function countSetChips({ sets, addedSetCount, workingSets }: ActiveExercise): number {
  return Math.max(sets + addedSetCount, ...workingSets.map((entry) => entry.setIndex + 1));
}

export function buildSetChips(activeExercise: ActiveExercise): SetChip[] {
  const { repMin, repMax, weightKg, previousSets, workingSets, exercise } = activeExercise;
  const chips: SetChip[] = [];
  for (let setIndex = 0; setIndex < countSetChips(activeExercise); setIndex++) {
    const entry = workingSets.find((set) => set.setIndex === setIndex) ?? null;
    const reps =
      entry?.reps ??
      calculateTargetReps({
        setIndex,
        repMin,
        repMax,
        weightKg,
        loadType: exercise.loadType,
        previousSets,
        precedingSet: chips.at(-1),
      });
    chips.push({ setIndex, reps, weightKg: entry?.weightKg ?? weightKg, entry });
  }
  return chips;
}

export function findNextSetChip(activeExercise: ActiveExercise): SetChip | undefined {
  return buildSetChips(activeExercise).find((chip) => !chip.entry);
}

export function hasPendingSets(activeExercise: ActiveExercise): boolean {
  return activeExercise.workingSets.length < countSetChips(activeExercise);
}

export function countPlannedSets(session: ActiveSession): number {
  return sumBy(session.exercises, countSetChips);
}

/** Returns the working set with the latest `completedAt`. */
export function findLastLoggedSet(session: ActiveSession): SetEntry | undefined {
  const workingSets = session.exercises.flatMap((exercise) => exercise.workingSets);
  return findMaxBy(workingSets, (entry) => entry.completedAt?.getTime() ?? 0);
}

/** Returns the first exercise with a pending set, searching cyclically from the last logged one. */
export function findNextExercise(session: ActiveSession): ActiveExercise | undefined {
  const lastSet = findLastLoggedSet(session);
  const lastIndex = session.exercises.findIndex(({ id }) => id === lastSet?.sessionExerciseId);
  return (
    session.exercises.slice(Math.max(lastIndex, 0)).find(hasPendingSets) ??
    session.exercises.find(hasPendingSets)
  );
}
