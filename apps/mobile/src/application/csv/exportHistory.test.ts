import { addFinishedSession, BENCH_PRESS, buildSets } from '@test/builders';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { buildStrongCsv } from '@test/fixtures/csvFixtures';
import { importCsv, previewCsv } from '@test/importCsv';
import fc from 'fast-check';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { insertExercise } from '@/data/exercises';
import { readFinishedSessions } from '@/data/historyExport';
import { insertFinishedSessions } from '@/data/insertFinishedSessions';
import { readSessionExerciseDetails } from '@/data/sessionDetails';
import { createExercise } from '@/domain/defaults';
import { addDays, getLocalDate } from '@/domain/localDate';
import { DAYS, type Exercise } from '@/domain/model';
import { convertToKg } from '@/domain/weight';
import { exportHistory } from './exportHistory';

const CUSTOM_FIELDS: (Partial<Exercise> & { name: string })[] = [
  { name: '=SUM(A1)', loadType: 'assisted', muscles: ['lats', 'upperBack'] },
  { name: `'+1; "wide", grip`, category: 'pull', equipment: 'smithMachine' },
  { name: 'Bench Press (Barbell)', secondaryMuscles: ['triceps'] },
  { name: 'Bench Press (Barbell)', deletedAt: new Date(0) },
];
const CUSTOM_EXERCISES = CUSTOM_FIELDS.map((fields, index) =>
  createExercise({ ...fields, id: `custom-${index}`, createdAt: new Date(0) }),
);

const setArbitrary = fc.record({
  reps: fc.oneof(fc.constant(0), fc.nat(999)),
  weightKg: fc.nat(8000).map((quarterLb) => convertToKg(quarterLb / 4, 'lb')),
  isWarmup: fc.boolean(),
});

const sessionArbitrary = fc.record({
  day: fc.constantFrom(...DAYS),
  /** Simulates a session that was logged in another time zone. */
  localDateShift: fc.constantFrom(-1, 0, 1),
  durationSec: fc.option(fc.nat(3 * 3600)),
  note: fc
    .string({ unit: fc.constantFrom('a', 'é', '💪', '=', '-', "'", '"', ',', ';', '\n', '\\n') })
    .map((note) => note.trim()),
  exercises: fc.uniqueArray(
    fc.record({
      exerciseId: fc.constantFrom(
        getCatalogExerciseId(BENCH_PRESS),
        ...CUSTOM_EXERCISES.map(({ id }) => id),
      ),
      sets: fc.array(setArbitrary, { minLength: 1, maxLength: 4 }),
    }),
    { minLength: 1, selector: ({ exerciseId }) => exerciseId },
  ),
});

/** Returns the history without the ids and timestamps that differ between installs. */
function readPortableHistory({ database }: TestContext) {
  return readFinishedSessions(database).map(({ id, sourceFileId, ...session }) => ({
    ...session,
    exercises: readSessionExerciseDetails(database, id).map((detail) => ({
      ...detail.exercise,
      id: undefined,
      createdAt: undefined,
      sourceFileId: undefined,
      deletedAt: detail.exercise.deletedAt !== null,
      sets: [...detail.warmupSets, ...detail.workingSets].map((set) => [
        set.isWarmup,
        set.weightKg,
        set.reps,
      ]),
    })),
  }));
}

const exportText = async (context: TestContext) => (await exportHistory(context))!.chunks.join('');

it.each(['en-GB', 'de-DE'])(
  'imports an export of region %s to the same history',
  async (languageTag) => {
    const property = fc.asyncProperty(
      fc.array(sessionArbitrary, { minLength: 8 }),
      async (sessions) => {
        const [source, target] = await Promise.all([createTestContext(), createTestContext()]);
        source.services.region.languageTag = languageTag;
        for (const exercise of CUSTOM_EXERCISES) insertExercise(source.database, exercise);
        const drafts = sessions.map(({ localDateShift, ...session }, index) => {
          const startedAt = new Date(2025, 0, 1 + index * 20, 18, 30, 5);
          const localDate = addDays(getLocalDate(startedAt), localDateShift);
          return { ...session, startedAt, localDate, sourceFileId: null };
        });
        insertFinishedSessions(source.database, drafts, source.services.createId);

        await importCsv(target, await exportText(source));

        expect(readPortableHistory(target)).toEqual(readPortableHistory(source));
      },
    );
    await fc.assert(property, { numRuns: 4 });
  },
);

it('prefixes a formula with an apostrophe', async () => {
  const context = await createTestContext();
  await importCsv(context, buildStrongCsv([{ exercise: '=SUM(A1)' }]));

  expect(await exportText(context)).toContain(`,"'=SUM(A1)",`);
});

it('writes semicolons and decimal commas in a region that uses them', async () => {
  const context = await createTestContext();
  context.services.region.languageTag = 'de-DE';
  addFinishedSession(context, { sets: { [BENCH_PRESS]: buildSets(62.5, [8]) } });

  const [header, row] = (await exportText(context)).split('\r\n');

  expect(header).toMatch(/^\ufeffDate;Workout Number;/);
  expect(row).toMatch(/^2027-01-21 18:00:00;1;push;Bench Press;1;working;62,5;137,79;8;3000;/);
});

it('adds nothing when an export is imported into its own history', async () => {
  const context = await createTestContext();
  addFinishedSession(context);

  const { preview } = await previewCsv(context, await exportText(context));

  expect(preview).toMatchObject({ sessions: [], duplicateSessionCount: 1 });
});
