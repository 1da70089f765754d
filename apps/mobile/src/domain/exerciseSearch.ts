import { getNameWords } from './exerciseName';
import type { Equipment, Exercise, Muscle } from './model';

export type ExerciseFilters = { muscle: Muscle | null; equipment: Equipment | null };

export const NO_FILTERS: ExerciseFilters = { muscle: null, equipment: null };

export type SearchEntry = {
  exercise: Exercise;
  nameWords: string[];
  aliasWordLists: string[][];
  /** The words of the name, the aliases and the keywords, joined by spaces. */
  fullText: string;
};

const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
]);

function getSearchWords(text: string): string[] {
  return getNameWords(text).map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** `curls` → `curl`, `crunches` → `crunch`. The result is a prefix of `word`, so it loses no match. */
function removePluralSuffix(word: string): string {
  return word.replace(/(ch|sh|ss)es$/, '$1').replace(/(.[^s])s$/, '$1');
}

/** `keywords` is further text under which the exercise is found, such as its muscles. */
export function createSearchEntry(exercise: Exercise, keywords: string): SearchEntry {
  const nameWords = getSearchWords(exercise.name);
  const aliasWordLists = exercise.aliases.map(getSearchWords);
  const fullText = [nameWords, ...aliasWordLists, getSearchWords(keywords)].flat().join(' ');
  return { exercise, nameWords, aliasWordLists, fullText };
}

/** Returns whether `term` starts at one of `words`. It may span several: `pullup` matches `pull up`. */
function matchesWordStart(words: string[], term: string): boolean {
  return words.some((_, index) => words.slice(index).join('').startsWith(term));
}

/** Returns the index of the first criterion that `entry` meets, or -1 when it meets none. */
function getMatchRank(
  { nameWords, aliasWordLists, fullText }: SearchEntry,
  terms: string[],
): number {
  const equalsQuery = (words: string[]) =>
    words.map(removePluralSuffix).join('') === terms.join('');
  const hasAllTerms = (words: string[]) => terms.every((term) => matchesWordStart(words, term));
  return [
    equalsQuery(nameWords),
    aliasWordLists.some(equalsQuery),
    hasAllTerms(nameWords),
    aliasWordLists.some(hasAllTerms),
    terms.every((term) => fullText.includes(term) || matchesWordStart(nameWords, term)),
  ].indexOf(true);
}

function matchesFilters(exercise: Exercise, { muscle, equipment }: ExerciseFilters): boolean {
  return (
    (muscle === null || exercise.muscles.includes(muscle)) &&
    (equipment === null || exercise.equipment === equipment)
  );
}

/** Returns the exercises that match `query` and `filters`, best match first. Ties keep their order. */
export function searchExercises(
  entries: SearchEntry[],
  query: string,
  filters: ExerciseFilters,
): Exercise[] {
  const terms = getSearchWords(query).map(removePluralSuffix);
  return entries
    .filter(({ exercise }) => matchesFilters(exercise, filters))
    .map((entry) => ({ exercise: entry.exercise, rank: getMatchRank(entry, terms) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ exercise }) => exercise);
}
