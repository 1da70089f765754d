import { listSetEntries } from '@/domain/finishedSession';
import type { ProgramSlot, SessionDetail, SetEntry, SetValues } from '@/domain/model';

type SetGroup = Pick<SetEntry, 'sessionId' | 'exerciseId'> & { isWarmup?: boolean };

/** The ordered sets of each non-empty group, by `getGroupKey`. It is replaced, never mutated. */
type SetsByGroup = Record<string, SetValues[]>;

/** The expected effects of the commands so far. No code of the app computes them. */
export type Model = {
  sets: SetsByGroup;
  backupFiles: { text: string; sets: SetsByGroup }[];
  setsByDriveBackupId: Map<string, SetsByGroup>;
  /** The sets that the last restore replaced. */
  snapshotSets?: SetsByGroup;
  /** The removals that a toast has offered to undo. */
  removedSlots: ProgramSlot[];
  removedAlternatives: { slotId: string; exerciseId: string; index: number }[];
};

export function createModel(): Model {
  return {
    sets: {},
    backupFiles: [],
    setsByDriveBackupId: new Map(),
    removedSlots: [],
    removedAlternatives: [],
  };
}

function getGroupKey({ sessionId, exerciseId, isWarmup }: SetGroup) {
  return `${sessionId} ${exerciseId} ${isWarmup ? 'warmup' : 'working'}`;
}

/** Returns the sets of `sessions` in the form of `Model.sets`. */
export function groupStoredSets(sessions: SessionDetail[]) {
  const setsByGroup: SetsByGroup = {};
  for (const entry of sessions.flatMap(({ exercises }) => exercises.flatMap(listSetEntries)))
    (setsByGroup[getGroupKey(entry)] ??= []).push({ reps: entry.reps, weightKg: entry.weightKg });
  return setsByGroup;
}

/** Replaces the sets of `group` with a copy that `mutateSets` has changed. */
export function editModelSets(
  model: Model,
  group: SetGroup,
  mutateSets: (sets: SetValues[]) => unknown,
) {
  const key = getGroupKey(group);
  const { [key]: previousSets = [], ...otherGroups } = model.sets;
  const sets = previousSets.map((set) => ({ ...set }));
  mutateSets(sets);
  model.sets = sets.length > 0 ? { ...otherGroups, [key]: sets } : otherGroups;
}

export function deleteModelSession(model: Model, sessionId: string) {
  model.sets = Object.fromEntries(
    Object.entries(model.sets).filter(([key]) => !key.startsWith(sessionId)),
  );
}

/** The `updateModel` of a command that writes its input to a target of `listSetTargets`. */
export function correctModelSet({ model }, { target, input }) {
  editModelSets(model, target.entry, (sets) => Object.assign(sets[target.index], input));
}

/** The `updateModel` of a command that deletes a target of `listSetTargets`. */
export function deleteModelSet({ model }, { target }) {
  editModelSets(model, target.entry, (sets) => sets.splice(target.index, 1));
}
