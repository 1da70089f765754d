import { addFinishedSession, getActiveExercise, getSlot } from '@test/builders';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { buildStrongCsv, type StrongRow } from '@test/fixtures/csvFixtures';
import { importCsv, previewCsv } from '@test/importCsv';
import { insertExercise, readExercises } from '@/data/exercises';
import { readFinishedSessions } from '@/data/historyExport';
import { findSessionDetail } from '@/data/sessionDetails';
import { readSourceFileSummaries } from '@/data/sourceFiles';
import { DEFAULT_CHOICES, planImport } from '@/domain/csv/planImport';
import { createExercise } from '@/domain/defaults';
import { swapExercise } from '../program/swapExercise';
import { startSession } from '../session/sessionLifecycle';
import { commitImport, undoImport } from './importOperations';
import { applyWeightSuggestions, readWeightSuggestions } from './programWeights';
import { readCsvDocument } from './readCsvDocument';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const importRows = (rows: StrongRow[]) => importCsv(context, buildStrongCsv(rows));
const previewRows = (rows: StrongRow[]) => previewCsv(context, buildStrongCsv(rows));
const readSessions = () => readFinishedSessions(context.database);
const readCustomExercises = () =>
  readExercises(context.database).filter(({ isCustom }) => isCustom);

it('refuses a file over 25 MB without reading it', async () => {
  const document = { name: 'large.csv', byteCount: 26 * 1024 * 1024, readText: jest.fn() };

  await expect(readCsvDocument(context, document)).rejects.toMatchObject({
    failure: { code: 'tooLarge' },
  });
  expect(document.readText).not.toHaveBeenCalled();
});

it('identifies a backup file by its name', async () => {
  const document = { name: 'ppl-backup-20270122T180400Z.json', byteCount: 1, readText: jest.fn() };

  await expect(readCsvDocument(context, document)).rejects.toMatchObject({
    failure: { code: 'backupFile' },
  });
});

it('merges the sets of an exercise that returns later in a workout', async () => {
  await importRows([
    { reps: '8' },
    { exercise: 'Chest Dip' },
    { exercise: 'Bench Press', reps: '5' },
  ]);

  const { exercises } = findSessionDetail(context.database, readSessions()[0]!.id)!;
  expect(exercises.map(({ workingSets }) => workingSets.map((set) => set.reps))).toEqual([
    [8, 5],
    [8],
  ]);
});

it('creates one custom exercise for all spellings of an unknown name', async () => {
  await importRows([{ exercise: 'Zercher Squat' }, { exercise: 'zercher-squat ' }]);

  expect(readCustomExercises()).toMatchObject([
    { name: 'Zercher Squat', category: 'legs', loadType: 'external' },
  ]);
});

it('reuses an exercise that was created after the preview', async () => {
  const { document, plan } = await previewRows([{ exercise: 'Zercher Squat' }]);
  insertExercise(
    context.database,
    createExercise({ id: 'custom', name: 'Zercher squat', createdAt: new Date() }),
  );

  commitImport(context, document, plan);

  expect(readCustomExercises()).toMatchObject([{ id: 'custom' }]);
});

it('writes nothing when a statement fails', async () => {
  context.services.connection.onExecute = (source) => {
    if (source.startsWith('insert into "set_entries"')) throw new Error('database or disk is full');
  };

  await expect(importRows([{ exercise: 'Zercher Squat' }])).rejects.toThrow();

  expect([
    readSessions(),
    readCustomExercises(),
    readSourceFileSummaries(context.database),
  ]).toEqual([[], [], []]);
});

describe('days', () => {
  it.each([
    ['Leg day', 'legs'],
    ['PULL2', 'pull'],
    ['Día de pierna', 'legs'],
    ['Pull + Legs', 'push'],
    ['Pull-ups and bench', 'push'],
    ['Legendary', 'push'],
  ])('assigns a bench press workout titled "%s" to %s', async (title, day) => {
    const { plan } = await previewRows([{ title }]);

    expect(plan).toMatchObject({ assignedSessions: [{ day }], dayQuestions: [] });
  });

  it('uses the FitNotes category of an unknown exercise', async () => {
    const { plan } = await previewCsv(
      context,
      'Date,Exercise,Category,Weight (kgs),Reps\n2026-12-25,Kelso,Back,40,9',
    );

    expect(plan).toMatchObject({ assignedSessions: [{ day: 'pull' }], dayQuestions: [] });
  });

  it('applies one answer to all tied workouts of a kind', async () => {
    const { preview, plan } = await previewRows(
      ['Upper 1', 'Upper 2'].flatMap((title) => [{ title }, { title, exercise: 'Pull Up' }]),
    );
    const daysByKey = new Map([[plan.dayQuestions[0]!.key, 'pull' as const]]);

    const { assignedSessions } = planImport(preview, { ...DEFAULT_CHOICES, daysByKey });

    expect(assignedSessions).toMatchObject([{ day: 'pull' }, { day: 'pull' }]);
  });
});

describe('a second import', () => {
  const MONDAY = { date: '2026-12-21 18:12:07' };
  const FRIDAY = { date: '2026-12-25 23:40:30' };

  it.each<[string, StrongRow[], number]>([
    ['the same file', [MONDAY, FRIDAY], 0],
    ['a later export', [MONDAY, FRIDAY, { date: '2026-12-28 10:00:00' }], 1],
    ['times without seconds', [{ date: '25.12.2026 23:40' }], 0],
    ['times shifted past midnight', [{ date: '2026-12-26 05:40:30' }], 0],
    ['an edited workout', [{ ...MONDAY, reps: '9' }], 0],
    [
      'a shifted export with an edited workout',
      [{ date: '2026-12-21 16:12:07' }, { date: '2026-12-25 21:40:30', reps: '9' }],
      0,
    ],
    ['another workout whole hours later', [{ date: '2026-12-21 20:12:07', weight: '80' }], 1],
    ['an identical second workout beside the first', [MONDAY, { date: '2026-12-21 20:12:07' }], 1],
    ['an identical workout 24 hours later', [{ date: '2026-12-22 18:12:07' }], 1],
  ])('of %s', async (_, rows, expectedNewCount) => {
    await importRows([MONDAY, FRIDAY]);

    const { preview } = await previewRows(rows);

    expect(preview.sessions).toHaveLength(expectedNewCount);
  });
});

describe('undo', () => {
  const CUSTOM_ROW = { exercise: 'Zercher Squat' };
  const LATER_CUSTOM_ROW = { ...CUSTOM_ROW, date: '2026-12-28 10:00:00' };

  it('deletes only the sessions and exercises of the import', async () => {
    addFinishedSession(context);
    const sessionsBefore = readSessions();

    undoImport(context, await importRows([CUSTOM_ROW]));

    expect([readSessions(), readCustomExercises()]).toEqual([sessionsBefore, []]);
  });

  it('keeps a created exercise that joined the program', async () => {
    const sourceFileId = await importRows([CUSTOM_ROW]);
    swapExercise(context, getSlot(context).id, readCustomExercises()[0]!.id);

    undoImport(context, sourceFileId);

    expect(readCustomExercises()).toHaveLength(1);
  });

  it('keeps a created exercise that a later import uses', async () => {
    const firstId = await importRows([CUSTOM_ROW]);
    await importRows([LATER_CUSTOM_ROW]);

    undoImport(context, firstId);

    expect(readCustomExercises()).toHaveLength(1);
  });

  it('deletes an exercise of two imports with the last of them', async () => {
    const firstId = await importRows([CUSTOM_ROW]);
    const secondId = await importRows([LATER_CUSTOM_ROW]);
    undoImport(context, firstId);

    undoImport(context, secondId);

    expect(readCustomExercises()).toHaveLength(0);
  });
});

describe('program weights', () => {
  it('sets the slot and the active session to the latest top set', async () => {
    startSession(context, 'push');
    const sourceFileId = await importRows([
      { date: '2026-11-01 10:00:00', weight: '90' },
      { weight: '80' },
      { weight: '70' },
    ]);

    applyWeightSuggestions(context, readWeightSuggestions(context.database, sourceFileId));

    expect([getSlot(context).weightKg, getActiveExercise(context).weightKg]).toEqual([80, 80]);
  });

  it('suggests nothing for an exercise with a newer session', async () => {
    addFinishedSession(context);

    expect(readWeightSuggestions(context.database, await importRows([{}]))).toEqual([]);
  });
});
