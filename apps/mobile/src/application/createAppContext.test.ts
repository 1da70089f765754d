import { configureSlot, getSlot } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { NewerDatabaseError } from '@/data/migrateDatabase';
import { readProgramSlots } from '@/data/programSlots';
import { DAYS } from '@/domain/model';
import { createAppContext } from './createAppContext';
import { watchCurrentDate } from './watchCurrentDate';

it.each(DAYS)('seeds %s with six slots of 3 × 8–12 at weight 0', async (day) => {
  const { database } = await createTestContext();

  const expectedSlot = { sets: 3, repMin: 8, repMax: 12, weightKg: 0, restMode: 'hypertrophy' };
  expect(readProgramSlots(database, day)).toMatchObject(Array(6).fill(expectedSlot));
});

it('keeps the program on a later launch', async () => {
  const context = await createTestContext();
  configureSlot(context, { sets: 5 });

  expect(getSlot(await createAppContext(context.services)).sets).toBe(5);
});

it('leaves every byte of a newer database unchanged', async () => {
  const { services } = await createTestContext();
  services.connection.prepareStatement('PRAGMA user_version = 99').execute([]);
  const expectedBytes = Buffer.from(services.connection.exportBytes());

  await expect(createAppContext(services)).rejects.toThrow(NewerDatabaseError);

  expect(expectedBytes.equals(services.connection.exportBytes())).toBe(true);
});

it.each([
  { sets: 11 },
  { repMin: 0 },
  { repMin: 13 },
  { weightKg: -1 },
  { weightKg: 1001 },
  { restMode: 'other' },
])('rejects a slot with %j in the database', async (changes) => {
  const context = await createTestContext();

  expect(() => configureSlot(context, changes)).toThrow(/CHECK constraint failed/);
});

it('enforces foreign keys', async () => {
  const context = await createTestContext();

  expect(() => configureSlot(context, { exerciseId: 'missing' })).toThrow(
    /FOREIGN KEY constraint failed/,
  );
});

it('refreshes today at midnight', async () => {
  const context = await createTestContext();
  watchCurrentDate(context);

  jest.advanceTimersByTime(6 * 60 * 60 * 1000);

  expect(context.store.getState().today).toBe('2027-01-23');
});
