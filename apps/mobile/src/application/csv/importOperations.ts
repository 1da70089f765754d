import { requireRow } from '@/data/database';
import { insertExercise, readExercises } from '@/data/exercises';
import { insertFinishedSessions, type FinishedSessionDraft } from '@/data/insertFinishedSessions';
import { deleteSourceFile, insertSourceFile } from '@/data/sourceFiles';
import { groupBy } from '@/domain/collections';
import type { CsvSet } from '@/domain/csv/collectSessions';
import { createExerciseMatcher } from '@/domain/csv/createExerciseMatcher';
import type { ExerciseMatch, ImportPlan } from '@/domain/csv/planImport';
import { createExercise } from '@/domain/defaults';
import type { SourceFile } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { runTransaction } from '../runTransaction';

/** Inserts a custom exercise for `match` and returns its id. */
function insertImportedExercise(
  { database, services }: AppContext,
  { csvExercise, hasWeight }: ExerciseMatch,
  sourceFile: SourceFile,
): string {
  const { key, origin, loadType, ...fields } = csvExercise;
  const exercise = createExercise({
    ...fields,
    id: services.createId(),
    loadType: loadType ?? (hasWeight ? 'external' : 'bodyweight'),
    sourceFileId: sourceFile.id,
    createdAt: sourceFile.importedAt,
    deletedAt: origin === 'deleted' ? sourceFile.importedAt : null,
  });
  insertExercise(database, exercise);
  return exercise.id;
}

/** Writes `plan` in one transaction, and returns the id of its `SourceFile`. */
export function commitImport(
  context: AppContext,
  { name, source }: Pick<SourceFile, 'name' | 'source'>,
  plan: ImportPlan,
): string {
  const { database, services } = context;
  const sourceFile = {
    id: services.createId(),
    name,
    source,
    importedAt: services.getCurrentTime(),
  };

  runTransaction(context, () => {
    insertSourceFile(database, sourceFile);
    // The user can create an exercise from the picker after the preview has matched the names.
    const matchExercise = createExerciseMatcher(
      readExercises(database).filter(({ isCustom }) => isCustom),
    );
    const exerciseIds = new Map(
      plan.matches.map((match) => [
        match.csvExercise,
        (match.exercise ?? matchExercise(match.csvExercise))?.id ??
          insertImportedExercise(context, match, sourceFile),
      ]),
    );
    const getExerciseId = ({ exercise }: CsvSet) =>
      requireRow(exerciseIds.get(exercise), 'exercises', exercise.key);
    const drafts = plan.assignedSessions.map(
      ({ day, startedAt, localDate, durationSec, note, sets }): FinishedSessionDraft => ({
        day,
        startedAt,
        localDate,
        durationSec,
        note,
        sourceFileId: sourceFile.id,
        exercises: [...groupBy(sets, getExerciseId)].map(([exerciseId, exerciseSets]) => ({
          exerciseId,
          sets: exerciseSets,
        })),
      }),
    );
    insertFinishedSessions(database, drafts, services.createId);
  });
  return sourceFile.id;
}

/** Deletes the sessions of an import and the unused exercises that it created. */
export function undoImport(context: AppContext, sourceFileId: string): void {
  runTransaction(context, () => deleteSourceFile(context.database, sourceFileId));
}
