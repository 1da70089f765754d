import type { Database } from '@/data/database';
import { readFinishedSessions, readSetsOfSessions } from '@/data/historyExport';
import { sumBy } from '@/domain/collections';

/** Returns the totals of the stored history. `weightRepSumKg` includes assisted exercises. */
export function readHistoryTotals(database: Database) {
  const sessions = readFinishedSessions(database);
  const sets = sessions.flatMap(({ id }) => readSetsOfSessions(database, [id]));
  const workingSets = sets.filter((set) => !set.isWarmup);
  const weightRepSumKg = sumBy(workingSets, (set) => set.weightKg * set.reps);
  return {
    sessionCount: sessions.length,
    workingSetCount: workingSets.length,
    warmupSetCount: sets.length - workingSets.length,
    weightRepSumKg: Number(weightRepSumKg.toFixed(1)),
    firstDate: sessions[0]?.localDate,
    lastDate: sessions.at(-1)?.localDate,
  };
}
