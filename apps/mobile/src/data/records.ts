import { and, asc, between, count, desc, isNotNull, lt, max, min, sql } from 'drizzle-orm';
import type {
  LoadType,
  PersonalRecord,
  RecordMetric,
  SessionExercise,
  SessionExerciseDetail,
  SetRecord,
} from '@/domain/model';
import { findRecordSet, isBetterValue, isRecord, RECORD_METRICS } from '@/domain/records';
import { WEIGHT_TOLERANCE_KG } from '@/domain/weight';
import type { Database } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { sessionExercises } from './schema';
import { matchCountedRows } from './sessionExercises';

/** The number of preceding sessions that a value is compared with before the metric's index. */
export const RECENT_ROW_LIMIT = 64;

type CurrentRecord = PersonalRecord & Pick<SessionExercise, 'sessionId' | 'localDate'>;

const IS_COUNTED_ROW = matchCountedRows(sql.placeholder('exerciseId'));
/** The unary plus stops SQLite from choosing the index by start time over the metric's index. */
const UNINDEXED_STARTED_AT = sql`+${sessionExercises.startedAt}`;

function defineMetric(
  field: 'topSetWeightKg' | 'bestOneRepMaxKg' | 'bestReps',
  best: 'highest' | 'lowest',
) {
  const column = sessionExercises[field];
  const [selectBest, orderBestFirst] = best === 'highest' ? [max, desc] : [min, asc];
  const getQueries = definePreparedQuery((database) => {
    const recentRows = database
      .select({ value: column })
      .from(sessionExercises)
      .where(and(IS_COUNTED_ROW, lt(sessionExercises.startedAt, sql.placeholder('beforeMs'))))
      .orderBy(desc(sessionExercises.startedAt))
      .limit(RECENT_ROW_LIMIT)
      .as('recent_rows');
    const recentBest = database
      .select({ value: selectBest(recentRows.value), rowCount: count() })
      .from(recentRows)
      .prepare();
    const overallBest = database
      .select({ value: column })
      .from(sessionExercises)
      .where(
        and(
          IS_COUNTED_ROW,
          isNotNull(column),
          lt(UNINDEXED_STARTED_AT, sql.placeholder('beforeMs')),
        ),
      )
      .orderBy(orderBestFirst(column))
      .limit(1)
      .prepare();
    const firstInRange = database
      .select({ sessionId: sessionExercises.sessionId, localDate: sessionExercises.localDate })
      .from(sessionExercises)
      .where(and(IS_COUNTED_ROW, between(column, sql.placeholder('min'), sql.placeholder('max'))))
      .orderBy(UNINDEXED_STARTED_AT)
      .limit(1)
      .prepare();
    return { recentBest, overallBest, firstInRange };
  });
  return { field, getQueries };
}

const METRICS: Record<RecordMetric, ReturnType<typeof defineMetric>> = {
  weight: defineMetric('topSetWeightKg', 'highest'),
  addedWeight: defineMetric('topSetWeightKg', 'highest'),
  assistance: defineMetric('topSetWeightKg', 'lowest'),
  oneRepMax: defineMetric('bestOneRepMaxKg', 'highest'),
  reps: defineMetric('bestReps', 'highest'),
};

/**
 * Returns whether `value` beats every finished session before `row`. The metric's index has to
 * skip each later and better session, so it is read only when the recent sessions do not decide.
 */
function isRecordInSession(
  database: Database,
  row: SessionExercise,
  { metric, value }: PersonalRecord,
): boolean {
  const { recentBest, overallBest } = METRICS[metric].getQueries(database);
  const params = { exerciseId: row.exerciseId, beforeMs: row.startedAt.getTime() };
  const { value: recentValue = null, rowCount = 0 } = recentBest.get(params) ?? {};
  if (rowCount < RECENT_ROW_LIMIT) return isRecord(metric, value, recentValue);
  if (recentValue !== null && !isBetterValue(metric, value, recentValue)) return false;
  return isRecord(metric, value, overallBest.get(params)?.value ?? null);
}

/** Returns the records that `row` set, compared with the finished sessions that started earlier. */
export function readRecords(
  database: Database,
  row: SessionExercise,
  loadType: LoadType,
): PersonalRecord[] {
  return RECORD_METRICS[loadType]
    .flatMap((metric) => {
      const value = row[METRICS[metric].field];
      return value === null ? [] : { metric, value };
    })
    .filter((candidate) => isRecordInSession(database, row, candidate));
}

/** Like `readRecords`, with the set that holds each record. */
export function readSetRecords(database: Database, detail: SessionExerciseDetail): SetRecord[] {
  return readRecords(database, detail, detail.exercise.loadType).flatMap((record) => {
    const entry = findRecordSet(record, detail.workingSets);
    return entry ? { ...record, sessionExerciseId: detail.id, setEntryId: entry.id } : [];
  });
}

/** Returns the best value of each metric of `exerciseId`, with the session that first reached it. */
export function readCurrentRecords(
  database: Database,
  exerciseId: string,
  loadType: LoadType,
): CurrentRecord[] {
  return RECORD_METRICS[loadType].flatMap((metric) => {
    const { overallBest, firstInRange } = METRICS[metric].getQueries(database);
    const value = overallBest.get({ exerciseId, beforeMs: Number.MAX_SAFE_INTEGER })?.value ?? null;
    if (value === null || (value === 0 && metric !== 'assistance')) return [];
    const session = firstInRange.get({
      exerciseId,
      min: value - WEIGHT_TOLERANCE_KG,
      max: value + WEIGHT_TOLERANCE_KG,
    });
    return session ? { metric, value, ...session } : [];
  });
}
