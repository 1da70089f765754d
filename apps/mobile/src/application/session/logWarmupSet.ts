import { insertSetEntry } from '@/data/setEntries';
import type { SetEntry } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { editActiveExercise } from './editActiveSession';

/** Logs the warm-up set at `setIndex` without starting a rest. Does nothing when it is logged. */
export function logWarmupSet(
  context: AppContext,
  sessionExerciseId: string,
  { setIndex, reps, weightKg }: Pick<SetEntry, 'setIndex' | 'reps' | 'weightKg'>,
): void {
  const { database, services } = context;
  editActiveExercise(context, sessionExerciseId, ({ sessionId, exerciseId, warmupSets }) => {
    if (warmupSets.some((entry) => entry.setIndex === setIndex)) return;
    insertSetEntry(database, {
      id: services.createId(),
      sessionId,
      sessionExerciseId,
      exerciseId,
      setIndex,
      isWarmup: true,
      targetReps: reps,
      reps,
      weightKg,
      completedAt: services.getCurrentTime(),
    });
  });
}
