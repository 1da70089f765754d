import { groupBy } from '../collections';
import type { CsvRow } from './createRowReader';

const WARMUP_TAGS = ['w', 'warmup'];
const ENGLISH_TAGS = [...WARMUP_TAGS, '', 'd', 'f', 'normal', 'dropset', 'failure', 'working'];

/** A set whose tag is neither a number nor English. */
type TranslatedSet = {
  row: CsvRow;
  /** Relative to the exercise's first numbered set; `unknown` when it has none. */
  position: 'before' | 'after' | 'unknown';
  /** Whether the set precedes every numbered set and weighs less than the first. */
  isLighter: boolean;
};

const isNumbered = ({ setTag }: CsvRow) => /^\d/.test(setTag);
const isTranslated = (row: CsvRow) => !isNumbered(row) && !ENGLISH_TAGS.includes(row.setTag);
const getWeight = ({ set }: CsvRow) => (typeof set === 'string' ? 0 : set.weight);

/** Splits `rows` wherever the exercise or the session changes. */
function splitByExercise(rows: CsvRow[]): CsvRow[][] {
  const groups: CsvRow[][] = [];
  rows.forEach((row, index) => {
    const previousRow = rows[index - 1];
    if (row.exercise === previousRow?.exercise && row.session.start === previousRow.session.start)
      groups.at(-1)?.push(row);
    else groups.push([row]);
  });
  return groups;
}

function listTranslatedSets(exerciseRows: CsvRow[]): TranslatedSet[] {
  const sets: TranslatedSet[] = [];
  const pendingRows: CsvRow[] = [];
  let lastSetNumber: number | undefined;

  for (const currentRow of exerciseRows) {
    if (isTranslated(currentRow)) pendingRows.push(currentRow);
    if (!isNumbered(currentRow)) continue;
    // The numbering restarts when an exercise is logged twice in a row.
    const setNumber = Number(currentRow.setTag);
    const position = lastSetNumber !== undefined && setNumber > lastSetNumber ? 'after' : 'before';
    for (const row of pendingRows.splice(0)) {
      const isLighter = lastSetNumber === undefined && getWeight(row) < getWeight(currentRow);
      sets.push({ row, position, isLighter });
    }
    lastSetNumber = setNumber;
  }

  const position = lastSetNumber === undefined ? 'unknown' : 'after';
  for (const row of pendingRows) sets.push({ row, position, isLighter: false });
  return sets;
}

/**
 * Returns the warm-ups among `sets`, which share one tag. A tag whose sets mostly precede the
 * numbered ones means warm-up. Each set is still checked, because French `É` abbreviates both
 * warm-up (échauffement) and failure (échec).
 */
function selectWarmups(sets: TranslatedSet[]): TranslatedSet[] {
  const leadingSets = sets.filter(({ position }) => position === 'before');
  return leadingSets.length > sets.length / 2
    ? sets.filter(({ position }) => position !== 'after')
    : leadingSets.filter(({ isLighter }) => isLighter);
}

/** Returns the warm-up sets among `rows`, also where Strong has translated its tags. */
export function findWarmupRows(rows: CsvRow[]): Set<CsvRow> {
  const setRows = rows.filter(({ set }) => typeof set !== 'string');
  const translatedSets = splitByExercise(setRows).flatMap(listTranslatedSets);
  const setsByTag = groupBy(translatedSets, ({ row }) => row.setTag);
  const translatedWarmups = [...setsByTag.values()].flatMap(selectWarmups);
  return new Set([
    ...setRows.filter(({ setTag }) => WARMUP_TAGS.includes(setTag)),
    ...translatedWarmups.map(({ row }) => row),
  ]);
}
