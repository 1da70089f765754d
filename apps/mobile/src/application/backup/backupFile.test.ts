import {
  addExerciseWithPhoto,
  buildBackupText,
  readBackupText,
  readFixtureText,
  restoreBackupText,
} from '@test/backupBuilders';
import { addFinishedSession, BENCH_PRESS, buildSets, configureSlot } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { MAX_BACKUP_BYTE_COUNT, ROWS_PER_PAGE } from '@/domain/backup/backupFile';
import { changeSettings } from '../changeSettings';
import { readBackup } from './readBackup';
import { createBackup } from './writeBackup';

jest.mock('@/domain/backup/backupFile', () => ({
  ...jest.requireActual('@/domain/backup/backupFile'),
  MAX_BACKUP_BYTE_COUNT: 1_000_000,
}));

const FIXTURE_TEXT = readFixtureText();

function editFixture(editJson) {
  const json = JSON.parse(FIXTURE_TEXT);
  editJson(json);
  return JSON.stringify(json);
}

describe('reading a backup', () => {
  it('restores every row of the version 1 fixture', async () => {
    const context = await createTestContext();
    const { schemaVersion, exportedAt, exercises, ...otherTables } = JSON.parse(FIXTURE_TEXT);

    await restoreBackupText(context, FIXTURE_TEXT);

    jest.setSystemTime(new Date(exportedAt));
    expect(JSON.parse((await createBackup(context)).chunks.join(''))).toMatchObject({
      ...otherTables,
      exercises: expect.arrayContaining(exercises.filter(({ isCustom }) => isCustom)),
    });
  });

  it.each([
    ['re-indented', JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t')],
    ['with a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['with CRLF line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ])('reads the same backup from a file %s', async (_, text) => {
    expect(await readBackupText(text)).toEqual(await readBackupText(FIXTURE_TEXT));
  });

  it.each([
    ['a truncated file', FIXTURE_TEXT.slice(0, -100)],
    ['an empty file', ''],
    ['a CSV file', 'Date,Exercise,Reps\n2027-01-22,Squat,5'],
    ['another JSON file', '{"name":"trisplit"}'],
    ['the JSON value null', 'null'],
  ])('rejects %s as unreadable', async (_, text) => {
    await expect(readBackupText(text)).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it('reports a newer schemaVersion before it checks anything else', async () => {
    await expect(readBackupText('{"schemaVersion":2}')).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  it('rejects a file above the size limit without reading it', async () => {
    const readText = jest.fn();

    await expect(
      readBackup({ byteCount: MAX_BACKUP_BYTE_COUNT + 1, readText }),
    ).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it.each([
    ['settings', 'restPowerSec', 601],
    ['photos', 'fileName', '../x'],
    ['photos', 'fileName', '../x.jpg'],
    ['photos', 'base64', 'not base64!'],
    ['exercises', 'name', 'x'.repeat(81)],
    ['exercises', 'name', '\0x'],
    ['exercises', 'slug', 'renamed'],
    ['exercises', 'photoFileName', 'dangling.jpg'],
    ['exercises', 'sourceFileId', 'dangling'],
    ['slots', 'exerciseId', 'dangling'],
    ['slots', 'alternativeIds', ['dangling']],
    ['slots', 'repMin', 50],
    ['sessions', 'localDate', '2027-02-30'],
    ['sessions', 'startedAt', '2027-01-22'],
    ['sessions', 'sourceFileId', 'dangling'],
    ['sessionExercises', 'sessionId', 'dangling'],
    ['sessionExercises', 'exerciseId', 'dangling'],
    ['sessionExercises', 'slotId', 'dangling'],
    ['sets', 'sessionId', 'dangling'],
    ['sets', 'sessionExerciseId', 'dangling'],
    ['sets', 'exerciseId', 'dangling'],
    ['sets', 'weightKg', 1000.5],
    ['sets', 'reps', 1.5],
  ])('rejects %s[0].%s with the value %j', async (tableName, fieldName, value) => {
    const text = editFixture((json) => (json[tableName][0][fieldName] = value));

    await expect(readBackupText(text)).rejects.toMatchObject({
      fieldPath: `${tableName}[0].${fieldName}`,
    });
  });

  it.each(['sessionId', 'exerciseId'])(
    'rejects a set whose %s differs from that of its session exercise',
    async (fieldName) => {
      const text = editFixture(({ sets }) => (sets[0][fieldName] = sets.at(-1)[fieldName]));

      await expect(readBackupText(text)).rejects.toMatchObject({
        fieldPath: 'sets[0].sessionExerciseId',
      });
    },
  );

  it.each(['photos', 'sourceFiles', 'sessions'])(
    'rejects a duplicate primary key in %s',
    async (tableName) => {
      const text = editFixture((json) => json[tableName].unshift(json[tableName][0]));

      await expect(readBackupText(text)).rejects.toMatchObject({ fieldPath: `${tableName}[1]` });
    },
  );

  it.each(['exercises', 'slots', 'sessionExercises', 'sets'])(
    'rejects a copy of a row of %s under another id',
    async (tableName) => {
      const text = editFixture((json) =>
        json[tableName].unshift({ ...json[tableName][0], id: 'copy' }),
      );

      await expect(readBackupText(text)).rejects.toMatchObject({ fieldPath: `${tableName}[1]` });
    },
  );

  it('rejects a second active session', async () => {
    const text = editFixture(({ sessions }) => (sessions[0].state = sessions[1].state = 'active'));

    await expect(readBackupText(text)).rejects.toMatchObject({ fieldPath: 'sessions[1]' });
  });
});

describe('writing a backup', () => {
  it('names the file after its UTC time', async () => {
    const { name } = await createBackup(await createTestContext());

    expect(name).toBe('ppl-backup-20270122T170000Z.json');
  });

  it('writes a name of 80 emoji as ASCII text', async () => {
    const name = '💪'.repeat(80);

    const text = await buildBackupText((context) => addExerciseWithPhoto(context, { name }));

    expect(Buffer.byteLength(text)).toBe(text.length);
    expect((await readBackupText(text)).exercises.at(-1).name).toBe(name);
  });

  it('writes every row of a table that has several pages', async () => {
    const sets = { [BENCH_PRESS]: buildSets(60, Array(ROWS_PER_PAGE + 1).fill(8)) };

    const text = await buildBackupText((context) => addFinishedSession(context, { sets }));

    expect((await readBackupText(text)).sets).toHaveLength(ROWS_PER_PAGE + 1);
  });

  it('keeps an exercise whose photo file is missing', async () => {
    const text = await buildBackupText(async (context) => {
      const { photoFileName } = await addExerciseWithPhoto(context);
      await context.services.photoStore.removeFile(photoFileName);
    });

    expect((await readBackupText(text)).exercises.at(-1)).toMatchObject({
      name: 'Log Press',
      photoFileName: null,
    });
  });

  it('omits a dangling alternative', async () => {
    const text = await buildBackupText((context) =>
      configureSlot(context, { alternativeIds: ['dangling'] }),
    );

    expect((await readBackupText(text)).slots[0].alternativeIds).toEqual([]);
  });

  it('refuses to write a backup above the size limit', async () => {
    const context = await createTestContext();
    await addExerciseWithPhoto(context, {}, 'x'.repeat(MAX_BACKUP_BYTE_COUNT));

    await expect(createBackup(context)).rejects.toMatchObject({ reason: 'dataTooLarge' });
  });

  it('refuses to write a row that the reader would reject', async () => {
    const context = await createTestContext();
    await addExerciseWithPhoto(context, { muscles: ['unknown'] });

    await expect(createBackup(context)).rejects.toThrow('muscles');
  });

  it('fails when the data changes between two pages', async () => {
    const context = await createTestContext();

    const backup = createBackup(context, async () => changeSettings(context, { light: false }));

    await expect(backup).rejects.toThrow('inconsistent');
  });
});
