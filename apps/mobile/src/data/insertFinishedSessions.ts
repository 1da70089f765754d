import moment from 'moment';
import { sumBy } from '@/domain/collections';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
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

/**
 * Returns a function that hands out `count` new ids in ascending order. Rows with ascending ids
 * fill each index page once, so a large insert does not outgrow SQLite's page cache.
 */
function createIdSequence(count: number, createId: () => string): () => string {
  const ids = Array.from({ length: count }, () => createId())
    .sort()
    .reverse();
  return () => ids.pop() ?? createId();
}

const countRows = ({ exercises }: FinishedSessionDraft) =>
  1 + sumBy(exercises, ({ sets }) => 1 + sets.length);

/** Inserts `drafts` as finished sessions with their totals. Call it inside a transaction. */
export function insertFinishedSessions(
  database: Database,
  drafts: Iterable<FinishedSessionDraft>,
  createId: () => string,
): void {
  const allDrafts = [...drafts];
  const getNextId = createIdSequence(sumBy(allDrafts, countRows), createId);
  const exercisesById = new Map(readExercises(database).map((exercise) => [exercise.id, exercise]));
  const insertSessionRow = prepareInsert(database, sessions);
  const insertSessionExerciseRow = prepareInsert(database, sessionExercises);
  const insertSetEntryRow = prepareInsert(database, setEntries);

  function insertSets({ id, sessionId, exerciseId }: SessionExercise, sets: SetDraft[]) {
    sets.forEach(({ reps, weightKg, isWarmup }, setIndex) =>
      insertSetEntryRow({
        id: getNextId(),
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

  for (const { exercises, ...sessionFields } of allDrafts) {
    const session = {
      ...sessionFields,
      ...NO_REST,
      id: getNextId(),
      state: 'finished' as const,
      finishedAt: moment(sessionFields.startedAt)
        .add(sessionFields.durationSec ?? 0, 'seconds')
        .toDate(),
    };
    const details = exercises.map(({ exerciseId, sets }, position) => {
      const { loadType } = requireRow(exercisesById.get(exerciseId), 'exercises', exerciseId);
      const workingSets = sets.filter((set) => !set.isWarmup);
      const derivedFields = deriveSessionExerciseFields(session, workingSets, loadType);
      const weightKg = derivedFields.topSetWeightKg ?? 0;
      const row: SessionExercise = {
        id: getNextId(),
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
