import type { Database } from '@/data/database';
import { readExercises } from '@/data/exercises';
import { readSessionFingerprints } from '@/data/sourceFiles';
import { groupBy } from '@/domain/collections';
import {
  collectSessions,
  type CsvSession,
  type SkippedRowNumbers,
} from '@/domain/csv/collectSessions';
import { createExerciseMatcher } from '@/domain/csv/createExerciseMatcher';
import type { CsvFile } from '@/domain/csv/parseCsvFile';
import type { DateOrder } from '@/domain/csv/parseDates';
import type { ExerciseMatch } from '@/domain/csv/planImport';
import { selectNewSessions } from '@/domain/csv/selectNewSessions';
import { getNameKey } from '@/domain/exerciseName';
import { addDays } from '@/domain/localDate';
import type { Unit } from '@/domain/model';

export type ImportPreview = {
  /** The sessions that the history does not have yet, oldest first. */
  sessions: CsvSession[];
  duplicateSessionCount: number;
  skippedRowNumbers: SkippedRowNumbers;
  /** The exercises of `sessions`, most used first. */
  matches: ExerciseMatch[];
};

/** Covers the time zone shift between two exports, and that of a stored `localDate`. */
const DATE_MARGIN_DAYS = 2;

function removeStoredSessions(database: Database, sessions: CsvSession[]): CsvSession[] {
  const [firstSession] = sessions;
  const lastSession = sessions.at(-1);
  if (!firstSession || !lastSession) return [];
  const storedSessions = readSessionFingerprints(
    database,
    addDays(firstSession.localDate, -DATE_MARGIN_DAYS),
    addDays(lastSession.localDate, DATE_MARGIN_DAYS),
  );
  return selectNewSessions(sessions, storedSessions);
}

function matchExercises(database: Database, sessions: CsvSession[]): ExerciseMatch[] {
  const matchExercise = createExerciseMatcher(readExercises(database));
  const setsByExercise = groupBy(
    sessions.flatMap(({ sets }) => sets),
    (set) => set.exercise,
  );
  return [...setsByExercise]
    .map(([csvExercise, sets]) => {
      const exercise = matchExercise(csvExercise) ?? null;
      return {
        csvExercise,
        setCount: sets.length,
        hasWeight: sets.some(({ weightKg }) => weightKg > 0),
        isRecognized: exercise !== null,
        isNameTaken:
          exercise !== null && getNameKey(exercise.name) === getNameKey(csvExercise.name),
        exercise,
      };
    })
    .sort((first, second) => second.setCount - first.setCount);
}

/** Returns what importing `file` would add. `unit` applies where the file states none. */
export function previewImport(
  database: Database,
  file: CsvFile,
  unit: Unit,
  dateOrder: DateOrder,
): ImportPreview {
  const { sessions: fileSessions, skippedRowNumbers } = collectSessions(file, unit, dateOrder);
  const sessions = removeStoredSessions(database, fileSessions);
  return {
    sessions,
    duplicateSessionCount: fileSessions.length - sessions.length,
    skippedRowNumbers,
    matches: matchExercises(database, sessions),
  };
}
