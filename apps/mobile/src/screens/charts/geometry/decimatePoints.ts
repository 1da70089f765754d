import { createIndices, findMaxBy, groupBy } from '@/domain/collections';

const MAX_UNDECIMATED_COUNT = 150;
const BUCKET_COUNT = 48;

function findExtremeIndices(indices: number[], values: (number | null)[]) {
  return [
    findMaxBy(indices, (index) => values[index] ?? -Infinity),
    findMaxBy(indices, (index) => -(values[index] ?? Infinity)),
  ];
}

/**
 * Returns the ascending indices of the points to draw. Of a long history it keeps the first and last
 * point, and the minimum and maximum of each series in each of `BUCKET_COUNT` equal time spans.
 */
export function decimatePoints(timesMs: number[], seriesValues: (number | null)[][]): number[] {
  const indices = createIndices(timesMs.length);
  if (indices.length <= MAX_UNDECIMATED_COUNT) return indices;

  const getElapsedMs = (index: number) => (timesMs.at(index) ?? 0) - (timesMs[0] ?? 0);
  const bucketDurationMs = getElapsedMs(-1) / BUCKET_COUNT;
  const buckets = groupBy(indices, (index) => Math.floor(getElapsedMs(index) / bucketDurationMs));
  const extremeIndices = [...buckets.values()].flatMap((bucket) =>
    seriesValues.flatMap((values) => findExtremeIndices(bucket, values)),
  );
  const keptIndices = new Set([0, indices.length - 1, ...extremeIndices]);
  return indices.filter((index) => keptIndices.has(index));
}
