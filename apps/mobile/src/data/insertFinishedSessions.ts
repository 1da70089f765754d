import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
import { calculateFinishTime } from '@/domain/finishedSession';
import type { Session, SessionExercise, SetEntry } from '@/domain/model';
import { NO_REST } from '@/domain/restTimer';
import { calculateSessionTotals, deriveSessionExerciseFields } from '@/domain/totals';
import { requireRow, type Database } from './database';
import { readExercises } from './exercises';
import { prepareInsert } from './prepareInsert';
import { sessionExercises, sessions, setEntries } from './schema';

type SetDraft = Pick<SetEntry, 'reps' | 'weightKg' | 'isWarmup'>;

/** A session that was recorded elsewhere. An exercise occurs at most once in `exercises`. */
export type FinishedSessionDraft = Pick<
  Session,
  'day' | 'startedAt' | 'localDate' | 'durationSec' | 'note' | 'sourceFileId'
> & {
  exercises: { exerciseId: string; sets: SetDraft[] }[];
};

/** Inserts `drafts` as finished sessions with their totals. Call it inside a transaction. */
export function insertFinishedSessions(
  database: Database,
  drafts: Iterable<FinishedSessionDraft>,
  createId: () => string,
): void {
  const exercisesById = new Map(readExercises(database).map((exercise) => [exercise.id, exercise]));
  const insertSessionRow = prepareInsert(database, sessions);
  const insertSessionExerciseRow = prepareInsert(database, sessionExercises);
  const insertSetEntryRow = prepareInsert(database, setEntries);

  function insertSets({ id, sessionId, exerciseId }: SessionExercise, sets: SetDraft[]) {
    sets.forEach(({ reps, weightKg, isWarmup }, setIndex) =>
      insertSetEntryRow({
        id: createId(),
        sessionId,
        sessionExerciseId: id,
        exerciseId,
        setIndex,
        isWarmup,
        targetReps: reps,
        reps,
        weightKg,
        completedAt: null,
      }),
    );
  }

  for (const { exercises, ...sessionFields } of drafts) {
    const session = {
      ...sessionFields,
      ...NO_REST,
      id: createId(),
      state: 'finished' as const,
      finishedAt: calculateFinishTime(sessionFields.startedAt, sessionFields.durationSec),
    };
    const details = exercises.map(({ exerciseId, sets }, position) => {
      const { loadType } = requireRow(exercisesById.get(exerciseId), 'exercises', exerciseId);
      const workingSets = sets.filter((set) => !set.isWarmup);
      const derivedFields = deriveSessionExerciseFields(session, workingSets, loadType);
      const weightKg = derivedFields.topSetWeightKg ?? 0;
      const row: SessionExercise = {
        id: createId(),
        ...DEFAULT_PRESCRIPTION,
        ...derivedFields,
        sessionId: session.id,
        exerciseId,
        slotId: null,
        isTodayOnly: false,
        position,
        sets: workingSets.length,
        addedSetCount: 0,
        startingWeightKg: weightKg,
        weightKg,
      };
      return { row, workingSets, warmupSets: sets.filter((set) => set.isWarmup) };
    });

    insertSessionRow({ ...session, ...calculateSessionTotals(details.map(({ row }) => row)) });
    for (const { row, workingSets, warmupSets } of details) {
      insertSessionExerciseRow(row);
      insertSets(row, warmupSets);
      insertSets(row, workingSets);
    }
  }
}
