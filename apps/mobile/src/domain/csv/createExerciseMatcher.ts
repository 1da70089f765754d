import { getNameKey } from '../exerciseName';
import type { Exercise } from '../model';
import { getExerciseOrigin, type CsvExercise } from './describeExercise';
import { getTerms } from './exerciseTerms';
import { TRANSLATED_NAMES } from './translatedNames';

const joinTerms = (terms: string[]) => [...new Set(terms)].sort().join(' ');

/** Returns the keys of each name of `exercise`: alone, and with the exercise's own equipment. */
function listTermKeys({ name, aliases, slug, equipment, loadType }: Exercise): string[] {
  const names = [name, ...aliases, ...(TRANSLATED_NAMES[slug ?? ''] ?? [])];
  const qualifiers = [equipment ?? [], loadType === 'bodyweight' ? 'weighted' : []].flat();
  return names
    .map(getTerms)
    .flatMap((terms) => [terms, ...qualifiers.map((qualifier) => [...terms, qualifier])])
    .map(joinTerms);
}

/**
 * Returns the function that finds a file's exercise among `exercises`: by its name, else by the
 * terms of a catalog name or alias in any order. Every term must agree, so equipment never mixes,
 * and terms that fit two exercises match neither.
 */
export function createExerciseMatcher(exercises: Exercise[]) {
  const exercisesByNameKey = new Map(
    exercises.map((exercise) => [
      `${getExerciseOrigin(exercise)}:${getNameKey(exercise.name)}`,
      exercise,
    ]),
  );
  const catalogByTermKey = new Map<string, Exercise | undefined>();
  for (const exercise of exercises.filter(({ isCustom }) => !isCustom)) {
    for (const key of new Set(listTermKeys(exercise)))
      catalogByTermKey.set(key, catalogByTermKey.has(key) ? undefined : exercise);
  }

  return function matchExercise({
    name,
    origin,
  }: Pick<CsvExercise, 'name' | 'origin'>): Exercise | undefined {
    const nameKey = getNameKey(name);
    if (origin === 'custom' || origin === 'deleted')
      return exercisesByNameKey.get(`${origin}:${nameKey}`);
    return (
      exercisesByNameKey.get(`${origin ?? 'custom'}:${nameKey}`) ??
      exercisesByNameKey.get(`catalog:${nameKey}`) ??
      catalogByTermKey.get(joinTerms(getTerms(name)))
    );
  };
}
