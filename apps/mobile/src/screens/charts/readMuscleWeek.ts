import { readExerciseSetCounts } from '@/data/chartQueries';
import type { Database } from '@/data/database';
import { findLatestSessionDate } from '@/data/sessionsByDate';
import { sumBy } from '@/domain/collections';
import { getWeekDates } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { countSetsPerMuscle } from '@/domain/muscleSets';

type MuscleWeekOptions = {
  /** A date in the week. Defaults to the date of the latest finished session, and then to `today`. */
  selectedDate?: LocalDate;
  today: LocalDate;
  firstWeekday: number;
};

export function readMuscleWeek(
  database: Database,
  { selectedDate, today, firstWeekday }: MuscleWeekOptions,
) {
  const latestDate = findLatestSessionDate(database);
  const date = selectedDate ?? latestDate ?? today;
  const weekDates = getWeekDates(date, firstWeekday);
  const startDate = weekDates[0] ?? date;
  const endDate = weekDates.at(-1) ?? date;
  const exercises = readExerciseSetCounts(database, startDate, endDate);
  return {
    startDate,
    endDate,
    hasHistory: latestDate !== undefined,
    setCount: sumBy(exercises, (exercise) => exercise.workingSetCount),
    muscleSetCounts: countSetsPerMuscle(exercises),
  };
}

export type MuscleWeek = ReturnType<typeof readMuscleWeek>;
