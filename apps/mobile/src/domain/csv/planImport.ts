import type { Day, Exercise } from '../model';
import { assignDays } from './assignDays';
import type { CsvSession } from './collectSessions';
import type { CsvExercise } from './describeExercise';

export type ExerciseMatch = {
  csvExercise: CsvExercise;
  setCount: number;
  /** Whether any of its sets has a weight above 0. */
  hasWeight: boolean;
  /** Whether the matcher found an exercise, regardless of the user's choice. */
  isRecognized: boolean;
  /** Whether a stored exercise has the same name, which rules out creating one. */
  isNameTaken: boolean;
  /** The stored exercise that receives the sets; null when the import creates one. */
  exercise: Exercise | null;
};

/** The user's changes to the defaults of the preview. */
type ImportChoices = {
  /** By `CsvExercise.key`. Null creates an exercise. */
  exercisesByKey: ReadonlyMap<string, Exercise | null>;
  /** By `DayQuestion.key`. */
  daysByKey: ReadonlyMap<string, Day>;
};

export const DEFAULT_CHOICES: ImportChoices = { exercisesByKey: new Map(), daysByKey: new Map() };

export type ImportPlan = ReturnType<typeof assignDays> & { matches: ExerciseMatch[] };

/** Applies `choices` to the matched exercises, then assigns each session its day. */
export function planImport(
  preview: { sessions: CsvSession[]; matches: ExerciseMatch[] },
  { exercisesByKey, daysByKey }: ImportChoices,
): ImportPlan {
  const matches = preview.matches.map((match) => {
    const exercise = exercisesByKey.get(match.csvExercise.key);
    return exercise === undefined ? match : { ...match, exercise };
  });
  const storedCategories = new Map(
    matches.map(({ csvExercise, exercise }) => [csvExercise, exercise?.category]),
  );
  const days = assignDays(
    preview.sessions,
    ({ exercise }) => storedCategories.get(exercise) ?? exercise.category,
    daysByKey,
  );
  return { ...days, matches };
}
