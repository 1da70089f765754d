import { BENCH_PRESS, buildSets, getActiveExercise, logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { addExerciseHistory } from '@test/guidanceBuilders';
import { deleteFinishedSession } from '@/application/history/sessionCorrections';
import { correctHistorySet } from '@/application/history/setCorrections';
import { startSession } from '@/application/session/sessionLifecycle';
import { convertToKg } from '@/domain/weight';
import { getCatalogExerciseId } from './catalog/catalog';
import { readExerciseHistoryPage } from './exerciseHistory';
import { readCurrentRecords, RECENT_ROW_LIMIT } from './records';
import { findSessionDetail } from './sessionDetails';

/** Stores `history`, oldest first. `readEntries` returns it newest first. */
async function createHistory(history, slug = BENCH_PRESS) {
  const context = await createTestContext();
  addExerciseHistory(context, history, slug);
  const readEntries = () =>
    readExerciseHistoryPage(context.database, getCatalogExerciseId(slug), 0);
  const readLatestMetrics = () => readEntries()[0]!.records.map(({ metric }) => metric);
  return { context, readEntries, readLatestMetrics };
}

const LIGHT_SESSIONS = Array.from({ length: RECENT_ROW_LIMIT }, () => buildSets(60, [5]));
const HEAVY_WARMUP = { weightKg: 120, reps: 5, isWarmup: true };

it.each([
  ['a heavier weight', [buildSets(100, [8]), buildSets(102.5, [3])], ['weight']],
  ['more reps at one weight', [buildSets(100, [5]), buildSets(100, [6])], ['oneRepMax']],
  [
    '5 lb more',
    [buildSets(convertToKg(225, 'lb'), [5]), buildSets(convertToKg(230, 'lb'), [5])],
    ['weight', 'oneRepMax'],
  ],
  ['the best of a long history', [...LIGHT_SESSIONS, buildSets(80, [5])], ['weight', 'oneRepMax']],
])('finds a record in %s', async (_, history, expectedMetrics) => {
  expect((await createHistory(history)).readLatestMetrics()).toEqual(expectedMetrics);
});

it.each([
  ['a first session', [[...buildSets(100, [5]), ...buildSets(110, [5])]]],
  ['a tie', [buildSets(100, [5]), buildSets(100, [5])]],
  [
    'a tie with imported pounds',
    [buildSets(102.0582, [5]), buildSets(convertToKg(225, 'lb'), [5])],
  ],
  ['a first weight after sets at 0', [buildSets(0, [8]), buildSets(60, [8])]],
  ['a set of 0 reps', [buildSets(100, [5]), buildSets(120, [0])]],
  ['a warm-up', [buildSets(100, [5]), [HEAVY_WARMUP, ...buildSets(100, [5])]]],
  ['a return toward an old best', [buildSets(100, [5]), ...LIGHT_SESSIONS, buildSets(80, [5])]],
])('finds no record in %s', async (_, history) => {
  expect((await createHistory(history)).readLatestMetrics()).toEqual([]);
});

it.each([
  ['pull-up', [buildSets(0, [8]), buildSets(0, [9])], ['reps']],
  ['pull-up', [buildSets(0, [8]), buildSets(5, [6])], ['addedWeight']],
  ['assisted-pull-up', [buildSets(30, [8]), buildSets(25, [8])], ['assistance']],
  ['assisted-pull-up', [buildSets(30, [8]), buildSets(40, [12])], []],
])('follows the load type of %s (case %#)', async (slug, history, expectedMetrics) => {
  expect((await createHistory(history, slug)).readLatestMetrics()).toEqual(expectedMetrics);
});

it('keeps a record that a later session has beaten', async () => {
  const { readEntries } = await createHistory([100, 105, 110].map((kg) => buildSets(kg, [5])));

  expect(readEntries()[1]!.records).toContainEqual({ metric: 'weight', value: 105 });
});

describe('after a mistyped weight', () => {
  const history = [100, 1000, 105].map((weightKg) => buildSets(weightKg, [5]));

  it('restores a later record when the set is corrected', async () => {
    const { context, readEntries, readLatestMetrics } = await createHistory(history);
    const session = findSessionDetail(context.database, readEntries()[1]!.sessionId)!;

    correctHistorySet(context, session.exercises[0]!.workingSets[0]!, { weightKg: 100, reps: 5 });

    expect(readLatestMetrics()).toEqual(['weight', 'oneRepMax']);
  });

  it('restores a later record when the session is deleted', async () => {
    const { context, readEntries, readLatestMetrics } = await createHistory(history);

    deleteFinishedSession(context, readEntries()[1]!.sessionId);

    expect(readLatestMetrics()).toEqual(['weight', 'oneRepMax']);
  });
});

it('dates each current record by the session that first reached it', async () => {
  const { context } = await createHistory([5, 6, 6].map((reps) => buildSets(100, [reps])));

  const records = readCurrentRecords(
    context.database,
    getCatalogExerciseId(BENCH_PRESS),
    'external',
  );

  expect(records).toMatchObject([
    { metric: 'weight', value: 100, localDate: '2027-01-19' },
    { metric: 'oneRepMax', value: 120, localDate: '2027-01-20' },
  ]);
});

it('assigns a record of the active session to the first of two equal sets', async () => {
  const { context } = await createHistory([buildSets(100, [8])]);
  startSession(context, 'push');

  logNextSet(context, { weightKg: 105, reps: 3 });
  logNextSet(context, { weightKg: 105, reps: 3 });

  const { records, workingSets } = getActiveExercise(context);
  expect(records).toMatchObject([{ metric: 'weight', setEntryId: workingSets[0]!.id }]);
});
