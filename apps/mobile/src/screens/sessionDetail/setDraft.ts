import type { Database } from '@/data/database';
import { readExercise } from '@/data/exercises';
import { readKnownWeight } from '@/data/knownWeights';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
import { getNextSetIndex } from '@/domain/finishedSession';
import type { SessionDetail, SessionExerciseDetail, SetEntry } from '@/domain/model';

/** The set in the editor: a stored `entry`, or a new working set while `entry` is null. */
export type SetDraft = Pick<SessionExerciseDetail, 'exercise' | 'incrementKg'> &
  Pick<SetEntry, 'setIndex' | 'isWarmup' | 'reps' | 'weightKg'> & { entry: SetEntry | null };

export function createStoredSetDraft(
  { exercise, incrementKg }: SessionExerciseDetail,
  entry: SetEntry,
): SetDraft {
  return { ...entry, exercise, incrementKg, entry };
}

/** Repeats the exercise's last working set in `session`, else starts from its known weight. */
export function createNewSetDraft(
  database: Database,
  session: SessionDetail,
  exerciseId: string,
): SetDraft {
  const detail = session.exercises.find((row) => row.exerciseId === exerciseId);
  const { weightKg, incrementKg } = detail ?? readKnownWeight(database, exerciseId);
  const lastSet = detail?.workingSets.at(-1);
  return {
    exercise: readExercise(database, exerciseId),
    incrementKg,
    entry: null,
    setIndex: getNextSetIndex(session, exerciseId),
    isWarmup: false,
    reps: lastSet?.reps ?? (detail ?? DEFAULT_PRESCRIPTION).repMin,
    weightKg: lastSet?.weightKg ?? weightKg,
  };
}
