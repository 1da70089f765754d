import { useTranslation } from 'react-i18next';
import type { Database } from '@/data/database';
import { readExercises } from '@/data/exercises';
import { groupBy } from '@/domain/collections';
import {
  createSearchEntry,
  searchExercises,
  type ExerciseFilters,
  type SearchEntry,
} from '@/domain/exerciseSearch';
import { CATEGORIES, type Day, type Exercise } from '@/domain/model';
import { useQuery } from '@/hooks/useQuery';
import type { ExercisePickerRequest } from '@/stores/createAppStore';
import { describeExercise } from './describeExercise';

export type ExerciseSection = { key: string; title: string; data: Exercise[] };

/** Returns the listed exercises ordered by category, that of `day` first, and then by name. */
function readSearchEntries(
  database: Database,
  day: Day | undefined,
  allowedIds: string[] | undefined,
): SearchEntry[] {
  const getCategoryIndex = ({ exercise }: SearchEntry) =>
    exercise.category === day ? -1 : CATEGORIES.indexOf(exercise.category);
  const compareNames = (first: SearchEntry, second: SearchEntry) =>
    first.nameWords.join(' ') < second.nameWords.join(' ') ? -1 : 1;

  return readExercises(database)
    .filter(({ id, deletedAt }) => (allowedIds ? allowedIds.includes(id) : !deletedAt))
    .map((exercise) => createSearchEntry(exercise, describeExercise(exercise)))
    .sort(
      (first, second) =>
        getCategoryIndex(first) - getCategoryIndex(second) || compareNames(first, second),
    );
}

/** Returns one section per category or, for a `query`, one section of ranked results. */
export function useExerciseSections(
  { day, allowedIds }: ExercisePickerRequest,
  query: string,
  filters: ExerciseFilters,
): ExerciseSection[] {
  const { t } = useTranslation();
  const exercises = searchExercises(useQuery(readSearchEntries, day, allowedIds), query, filters);
  if (exercises.length === 0) return [];

  if (query !== '') {
    const title = t('training.exerciseCount', { count: exercises.length });
    return [{ key: 'results', title, data: exercises }];
  }
  return [...groupBy(exercises, (exercise) => exercise.category)].map(([category, data]) => ({
    key: category,
    title: t(`training.category.${category}`),
    data,
  }));
}
