import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readBackup } from '@/application/backup/readBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { createBackup } from '@/application/backup/writeBackup';
import { changeSettings } from '@/application/changeSettings';
import { swapExercise } from '@/application/program/swapExercise';
import { insertExercise } from '@/data/exercises';
import { createExercise } from '@/domain/defaults';
import type { Exercise } from '@/domain/model';
import { addFinishedSession, configureSlot, getSlot } from './builders';
import { createTestContext, type TestContext } from './createTestContext';

/** Stores a custom exercise whose photo has the bytes of `photoContent`. */
export async function addExerciseWithPhoto(
  { database, services }: TestContext,
  fields: Partial<Exercise> = {},
  photoContent = 'photo',
) {
  const id = services.createId();
  const photoFileName = fields.photoFileName ?? `${id}.jpg`;
  const exercise = createExercise({
    id,
    name: 'Log Press',
    createdAt: new Date(),
    photoFileName,
    ...fields,
  });
  insertExercise(database, exercise);
  await services.photoStore.writeBase64(photoFileName, btoa(photoContent));
  return exercise;
}

/** Stores a session, a custom exercise with a photo, program edits and changed settings. */
export async function addPersonalData(context: TestContext) {
  const exercise = await addExerciseWithPhoto(context);
  addFinishedSession(context);
  configureSlot(context, { sets: 5, repMin: 3, repMax: 5 });
  swapExercise(context, getSlot(context).id, exercise.id);
  changeSettings(context, { unit: 'lb', schedule: 'six' });
}

/** Returns the text of a backup from another install, which `prepareData` has filled. */
export async function buildBackupText(
  prepareData: (context: TestContext) => unknown = addPersonalData,
) {
  const context = await createTestContext();
  await prepareData(context);
  return (await createBackup(context)).chunks.join('');
}

export function readFixtureText() {
  return readFileSync(path.join(__dirname, 'fixtures/backup-v1.json'), 'utf8');
}

export function readBackupText(text: string) {
  return readBackup({ byteCount: text.length, readText: async () => text });
}

export async function restoreBackupText(context: TestContext, text: string) {
  await restoreBackup(context, await readBackupText(text));
}

/** Reads every row of every table and every photo, without using the backup code. */
export function dumpStorage({ services }: Pick<TestContext, 'services'>) {
  const queryRows = (source: string) =>
    services.connection.prepareStatement(source).execute([]).rows;
  const tables = queryRows(
    `select name from sqlite_master where type = 'table' and name != '__drizzle_migrations'`,
  );
  return {
    ...Object.fromEntries(
      tables.map(({ name }) => [name, queryRows(`select * from ${name} order by id`)]),
    ),
    photos: Object.fromEntries(services.photoStore.base64ByFileName),
  };
}
