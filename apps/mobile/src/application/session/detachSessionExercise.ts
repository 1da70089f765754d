import type { Database } from '@/data/database';
import { saveSessionKnownWeight } from '@/data/knownWeights';
import { deleteSessionExercise, updateSessionExercise } from '@/data/sessionExercises';
import { reindexSetEntries } from '@/data/setEntries';
import type { SessionExerciseDetail } from '@/domain/model';

/** Drops an exercise's pending sets and its link to a slot. Without a logged set it is deleted. */
export function detachSessionExercise(database: Database, detail: SessionExerciseDetail): void {
  const { id, isTodayOnly, workingSets, warmupSets } = detail;
  if (isTodayOnly) saveSessionKnownWeight(database, detail);
  if (workingSets.length === 0 && warmupSets.length === 0) {
    deleteSessionExercise(database, id);
    return;
  }
  reindexSetEntries(database, workingSets);
  updateSessionExercise(database, id, {
    slotId: null,
    isTodayOnly: false,
    sets: workingSets.length,
    addedSetCount: 0,
  });
}
