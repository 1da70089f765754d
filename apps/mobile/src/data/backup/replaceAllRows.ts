import type { BackupTables } from '@/domain/backup/backupFile';
import { groupBy } from '@/domain/collections';
import { NO_REST } from '@/domain/restTimer';
import { calculateSessionTotals, deriveSessionExerciseFields } from '@/domain/totals';
import { requireRow, type Database } from '../database';
import { prepareInsert } from '../prepareInsert';
import * as schema from '../schema';
import { updateSettings } from '../settings';
import { REPLACED_TABLES } from './backupTables';

/** Inserts the sessions and their exercises, with the totals that a backup does not store. */
function insertSessions(database: Database, backup: BackupTables): void {
  const insertSession = prepareInsert(database, schema.sessions);
  const insertSessionExercise = prepareInsert(database, schema.sessionExercises);
  const exercisesById = new Map(backup.exercises.map((exercise) => [exercise.id, exercise]));
  const plansBySessionId = groupBy(backup.sessionExercises, (plan) => plan.sessionId);
  const setsByPlanId = groupBy(backup.sets, (set) => set.sessionExerciseId);

  for (const session of backup.sessions) {
    const rows = (plansBySessionId.get(session.id) ?? []).map((plan) => {
      const { id, exerciseId } = plan;
      const { loadType } = requireRow(exercisesById.get(exerciseId), 'exercises', exerciseId);
      const workingSets = (setsByPlanId.get(id) ?? [])
        .filter((set) => !set.isWarmup)
        .sort((first, second) => first.setIndex - second.setIndex);
      return { ...plan, ...deriveSessionExerciseFields(session, workingSets, loadType) };
    });
    insertSession({ ...session, ...NO_REST, ...calculateSessionTotals(rows) });
    rows.forEach(insertSessionExercise);
  }
}

/** Replaces all data with `backup`, except the device's own settings. Call it in a transaction. */
export function replaceAllRows(database: Database, backup: BackupTables): void {
  for (const table of Object.values(REPLACED_TABLES).reverse()) database.delete(table).run();

  for (const settings of backup.settings) updateSettings(database, settings);
  backup.sourceFiles.forEach(prepareInsert(database, schema.sourceFiles));
  backup.exercises.forEach(prepareInsert(database, schema.exercises));
  backup.slots.forEach(prepareInsert(database, schema.programSlots));
  insertSessions(database, backup);
  backup.sets.forEach(prepareInsert(database, schema.setEntries));
}
