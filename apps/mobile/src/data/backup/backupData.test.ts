import { addFinishedSession, logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { moveClock } from '@test/testTime';
import { getTableColumns } from 'drizzle-orm';
import {
  discardSession,
  finishSession,
  startSession,
} from '@/application/session/sessionLifecycle';
import { BACKUP_ROW_SCHEMAS } from '@/domain/backup/backupFile';
import { NO_REST } from '@/domain/restTimer';
import { calculateSessionTotals, deriveSessionExerciseFields } from '@/domain/totals';
import * as schema from '../schema';
import { REPLACED_TABLES } from './backupTables';
import { countSessionsAddedSince } from './sessionCounts';

const BACKED_UP_TABLES = { ...REPLACED_TABLES, settings: schema.settings };
const DERIVED_FIELDS = {
  sessions: Object.keys(calculateSessionTotals([])),
  sessionExercises: Object.keys(deriveSessionExerciseFields({}, [], 'external')),
};
const DEVICE_FIELDS = {
  sessions: Object.keys(NO_REST),
  settings: ['id', 'backupProvider', 'hasRequestedAlertPermissions'],
};
const SECONDS_PER_DAY = 86_400;

describe('coverage of the database schema', () => {
  it('includes every table', () => {
    expect(new Set(Object.values(BACKED_UP_TABLES))).toEqual(new Set(Object.values(schema)));
  });

  it.each(Object.keys(BACKED_UP_TABLES))(
    'includes every column of %s that is neither derived nor device-only',
    (tableName) => {
      const knownFields = [
        ...Object.keys(BACKUP_ROW_SCHEMAS[tableName].shape),
        ...(DERIVED_FIELDS[tableName] ?? []),
        ...(DEVICE_FIELDS[tableName] ?? []),
      ];

      expect(knownFields.sort()).toEqual(
        Object.keys(getTableColumns(BACKED_UP_TABLES[tableName])).sort(),
      );
    },
  );
});

describe('countSessionsAddedSince', () => {
  it('counts a session that started days before the time and finished after it', async () => {
    const context = await createTestContext();
    addFinishedSession(context);
    startSession(context, 'push');
    logNextSet(context);
    moveClock(5 * SECONDS_PER_DAY);
    const time = new Date();
    moveClock(1);

    finishSession(context, 'now');

    expect(countSessionsAddedSince(context.database, time)).toBe(1);
  });

  it('counts an old session that was imported after the time', async () => {
    const context = await createTestContext();
    const { database } = context;
    const time = new Date();
    moveClock(1);

    addFinishedSession(context, { startedAt: new Date(2020, 0, 1) });
    database
      .insert(schema.sourceFiles)
      .values({ id: 'a', name: 'a.csv', source: 'hevy', importedAt: new Date() })
      .run();
    database.update(schema.sessions).set({ sourceFileId: 'a' }).run();

    expect(countSessionsAddedSince(database, time)).toBe(1);
  });

  it('does not count a discarded session', async () => {
    const context = await createTestContext();
    startSession(context, 'push');

    discardSession(context);

    expect(countSessionsAddedSince(context.database, null)).toBe(0);
  });
});
