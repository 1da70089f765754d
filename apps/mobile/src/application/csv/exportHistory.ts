import { requireRow } from '@/data/database';
import { readExercises } from '@/data/exercises';
import { readFinishedSessions, readSetsOfSessions } from '@/data/historyExport';
import { groupBy } from '@/domain/collections';
import { formatCsvHeader, formatCsvSessions } from '@/domain/csv/formatHistoryCsv';
import { getLocalDate } from '@/domain/localDate';
import { getFormatter } from '@/i18n/getFormatter';
import type { SharedDocument } from '@/services/DocumentExchange';
import type { AppContext } from '../AppContext';

const BATCH_SESSION_COUNT = 200;

/** Returns the finished sessions as a CSV file with one row per set, or null when there are none. */
export async function exportHistory({
  database,
  services,
}: AppContext): Promise<SharedDocument | null> {
  const sessions = readFinishedSessions(database);
  if (sessions.length === 0) return null;

  const exercisesById = new Map(readExercises(database).map((exercise) => [exercise.id, exercise]));
  const hasDecimalComma = getFormatter(services.region, 'kg').formatNumber(0.5).includes(',');
  const decimalSeparator = hasDecimalComma ? ',' : '.';
  const chunks = [formatCsvHeader(decimalSeparator)];

  for (let offset = 0; offset < sessions.length; offset += BATCH_SESSION_COUNT) {
    await services.waitForPaint();
    const batch = sessions.slice(offset, offset + BATCH_SESSION_COUNT);
    const sessionIds = batch.map(({ id }) => id);
    const sets = readSetsOfSessions(database, sessionIds).map((set) => ({
      exercise: requireRow(exercisesById.get(set.exerciseId), 'exercises', set.exerciseId),
      ...set,
    }));
    const setsBySessionId = groupBy(sets, (set) => set.sessionId);
    const exportedSessions = batch.map((session, index) => ({
      ...session,
      sessionNumber: offset + index + 1,
      sets: setsBySessionId.get(session.id) ?? [],
    }));
    chunks.push(formatCsvSessions(exportedSessions, decimalSeparator));
  }

  return {
    name: `trisplit-workouts-${getLocalDate(services.getCurrentTime())}.csv`,
    mimeType: 'text/csv',
    chunks,
  };
}
