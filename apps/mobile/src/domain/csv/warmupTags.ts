import type { CsvRow } from './createRowReader';

const WARMUP_TAGS = ['w', 'warmup'];
const WORKING_TAGS = ['', 'd', 'f', 'normal', 'dropset', 'failure', 'working'];

/**
 * Returns the set tags that mark a warm-up in `rows`. Strong translates its tags, and French `É`
 * could be a warm-up or a failure. Such a tag is a warm-up when most of its sets precede the
 * first numbered set of their exercise.
 */
export function findWarmupTags(rows: CsvRow[]): Set<string> {
  const countsByTag = new Map<string, { setCount: number; leadingSetCount: number }>();
  let previousRow: CsvRow | undefined;
  /** The tags since the exercise's first row; null after its first numbered set. */
  let leadingTags: string[] | null = null;

  function getCounts(tag: string) {
    const counts = countsByTag.get(tag) ?? { setCount: 0, leadingSetCount: 0 };
    countsByTag.set(tag, counts);
    return counts;
  }

  for (const row of rows) {
    if (typeof row.set === 'string' || WORKING_TAGS.includes(row.setTag)) continue;
    if (row.exercise !== previousRow?.exercise || row.session.start !== previousRow.session.start)
      leadingTags = [];
    previousRow = row;

    if (/^\d/.test(row.setTag)) {
      for (const tag of leadingTags ?? []) getCounts(tag).leadingSetCount++;
      leadingTags = null;
    } else {
      getCounts(row.setTag).setCount++;
      leadingTags?.push(row.setTag);
    }
  }

  const translatedTags = [...countsByTag]
    .filter(([, { setCount, leadingSetCount }]) => leadingSetCount > setCount / 2)
    .map(([tag]) => tag);
  return new Set([...WARMUP_TAGS, ...translatedTags]);
}
