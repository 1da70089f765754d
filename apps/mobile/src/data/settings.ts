import { DEFAULT_SETTINGS } from '@/domain/defaults';
import type { Settings } from '@/domain/model';
import { requireRow, type Database } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

/** Inserts the default settings unless a row exists, and returns whether it inserted them. */
export function insertDefaultSettings(database: Database): boolean {
  const { changes } = database
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS })
    .onConflictDoNothing()
    .run();
  return changes > 0;
}

export function readSettings(database: Database): Settings {
  const { id, ...values } = requireRow(
    database.select().from(settings).get(),
    'settings',
    String(SETTINGS_ROW_ID),
  );
  return values;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settings).set(changes).run();
}
