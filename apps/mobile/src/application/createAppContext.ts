import { applyCatalog } from '@/data/catalog/applyCatalog';
import { CATALOG } from '@/data/catalog/catalog';
import { createDefaultSlots } from '@/data/catalog/defaultProgram';
import { createDatabase, type Database } from '@/data/database';
import { migrateDatabase } from '@/data/migrateDatabase';
import { insertProgramSlot } from '@/data/programSlots';
import { insertDefaultSettings } from '@/data/settings';
import { getLocalDate } from '@/domain/localDate';
import { DAYS } from '@/domain/model';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/stores/createAppStore';
import type { AppContext } from './AppContext';
import { readMirroredState } from './runTransaction';

function seedDatabase(database: Database, services: Services): void {
  applyCatalog(database, CATALOG, services.getCurrentTime());
  const isFirstLaunch = insertDefaultSettings(database);
  if (!isFirstLaunch) return;
  for (const slot of DAYS.flatMap((day) => createDefaultSlots(day, services.createId))) {
    insertProgramSlot(database, slot);
  }
}

/** Opens, migrates and seeds the database. On any error it rejects and deletes nothing. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const database = createDatabase(services.openSqlConnection());
  await migrateDatabase(database);
  database.transaction(() => seedDatabase(database, services));
  const store = createAppStore({
    ...readMirroredState(database),
    today: getLocalDate(services.getCurrentTime()),
  });
  return { database, store, services };
}
