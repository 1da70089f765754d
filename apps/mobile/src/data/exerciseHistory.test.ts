import { addFinishedSession, BENCH_PRESS, buildSets, logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { startSession } from '@/application/session/sessionLifecycle';
import { getCatalogExerciseId } from './catalog/catalog';
import { countExerciseHistory, readExerciseHistoryPage } from './exerciseHistory';

const BENCH_PRESS_ID = getCatalogExerciseId(BENCH_PRESS);

it('pages the sessions from newest to oldest', async () => {
  const context = await createTestContext();
  for (let dayOfMonth = 1; dayOfMonth <= 14; dayOfMonth++) {
    addFinishedSession(context, { startedAt: new Date(2027, 0, dayOfMonth) });
  }

  const pages = [0, 1, 2].map((pageIndex) =>
    readExerciseHistoryPage(context.database, BENCH_PRESS_ID, pageIndex).map(({ startedAt }) =>
      startedAt.getDate(),
    ),
  );

  expect(pages).toEqual([[14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3], [2, 1], []]);
});

it('omits warm-up sets', async () => {
  const context = await createTestContext();
  const sets = [{ weightKg: 20, reps: 10, isWarmup: true }, ...buildSets(60, [8, 7])];
  addFinishedSession(context, { sets: { [BENCH_PRESS]: sets } });

  expect(readExerciseHistoryPage(context.database, BENCH_PRESS_ID, 0)).toMatchObject([
    { workingSets: [{ reps: 8 }, { reps: 7 }] },
  ]);
});

it('does not count the active session', async () => {
  const context = await createTestContext();
  addFinishedSession(context);
  startSession(context, 'push');
  logNextSet(context);

  expect(countExerciseHistory(context.database, BENCH_PRESS_ID)).toBe(1);
});
