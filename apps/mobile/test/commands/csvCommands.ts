import fc from 'fast-check';
import { exportHistory } from '@/application/csv/exportHistory';
import { commitImport, undoImport } from '@/application/csv/importOperations';
import { applyWeightSuggestions, readWeightSuggestions } from '@/application/csv/programWeights';
import { readSourceFileSummaries } from '@/data/sourceFiles';
import { addDays, getLocalDate } from '@/domain/localDate';
import { buildStrongCsv } from '../fixtures/csvFixtures';
import { previewCsv } from '../importCsv';
import { TEST_START_TIME } from '../testTime';
import { deleteModelSession, editModelSets } from './model';
import { listSessions } from './targets';

/** One workout. The first exercise name is in the catalog, and the import creates the second. */
const workoutArbitrary = fc.record({
  localDate: fc.nat(400).map((daysAgo) => addDays(getLocalDate(TEST_START_TIME), -daysAgo)),
  sets: fc.array(
    fc.record({
      exerciseName: fc.constantFrom('Bench Press (Barbell)', 'Keg Toss'),
      isWarmup: fc.boolean(),
      reps: fc.integer({ min: 1, max: 30 }),
      weightKg: fc.nat(400).map((halfKg) => halfKg / 2),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

/** Returns the id of the `SourceFile`, or undefined when the preview reports a duplicate. */
async function importWorkout(context, { localDate, sets }) {
  const rows = sets.map(({ exerciseName, isWarmup, reps, weightKg }, index) => ({
    date: `${localDate} 07:00:07`,
    exercise: exerciseName,
    setOrder: isWarmup ? 'W' : String(index + 1),
    reps: String(reps),
    weight: String(weightKg),
  }));
  const { document, preview, plan } = await previewCsv(context, buildStrongCsv(rows));
  return preview.duplicateSessionCount > 0 ? undefined : commitImport(context, document, plan);
}

/** Only the generated ids are read from the database. The values are those of `csvSets`. */
function addImportedModelSets(context, sourceFileId, csvSets) {
  const session = listSessions(context).find((row) => row.sourceFileId === sourceFileId);
  const exerciseNames = [...new Set(csvSets.map(({ exerciseName }) => exerciseName))];
  for (const { exerciseName, isWarmup, reps, weightKg } of csvSets) {
    const row = session.exercises[exerciseNames.indexOf(exerciseName)];
    editModelSets(context.model, { ...row, isWarmup }, (sets) => sets.push({ reps, weightKg }));
  }
}

export const CSV_COMMANDS = {
  importWorkout: {
    frequency: 3,
    input: workoutArbitrary,
    run: (context, { input }) => importWorkout(context, input),
    updateModel(context, { input, result: sourceFileId }) {
      if (sourceFileId) addImportedModelSets(context, sourceFileId, input.sets);
    },
  },
  applyWeightSuggestions: {
    frequency: 2,
    listTargets: ({ database }) =>
      readSourceFileSummaries(database)
        .map(({ id }) => readWeightSuggestions(database, id))
        .filter((suggestions) => suggestions.length > 0),
    run: (context, { target }) => applyWeightSuggestions(context, target),
  },
  undoImport: {
    frequency: 2,
    listTargets: (context) =>
      readSourceFileSummaries(context.database).map(({ id }) => ({
        id,
        sessions: listSessions(context).filter(({ sourceFileId }) => sourceFileId === id),
      })),
    run: (context, { target }) => undoImport(context, target.id),
    updateModel({ model }, { target }) {
      for (const { id } of target.sessions) deleteModelSession(model, id);
    },
  },
  exportHistory: { run: (context) => exportHistory(context) },
};
