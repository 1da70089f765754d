import { addFinishedSession, BENCH_PRESS, buildSets } from '@test/builders';
import moment from 'moment';
import type { AppContext } from '@/application/AppContext';
import { runTransaction } from '@/application/runTransaction';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { insertFinishedSessions, type FinishedSessionDraft } from '@/data/insertFinishedSessions';
import { getLocalDate } from '@/domain/localDate';
import { createLiftSimulation } from './createLiftSimulation';
import { createRandom } from './createRandom';
import type { Scenario, Scenarios } from './Scenario';
import { listDailyStartTimes } from './startTimes';

type WeeklyScenarioOptions = {
  slug?: string;
  /** The first set of each session, oldest first. */
  sets: [weightKg: number, reps: number][];
  lastSessionAgeDays?: number;
  durationSec?: number | null;
};

/** Returns a scenario with one Push session of a single exercise per week. */
function createWeeklyScenario({
  slug = BENCH_PRESS,
  sets,
  lastSessionAgeDays = 1,
  durationSec,
}: WeeklyScenarioOptions): Scenario {
  return (context) =>
    sets.forEach(([weightKg, reps], index) =>
      addFinishedSession(context, {
        startedAt: moment(context.services.getCurrentTime())
          .subtract({ days: lastSessionAgeDays, weeks: sets.length - 1 - index })
          .toDate(),
        durationSec,
        sets: { [slug]: buildSets(weightKg, [reps, reps - 1, reps - 1]) },
      }),
    );
}

/** Stores 3,000 daily sessions of one exercise. */
function loadLongHistory(context: AppContext): void {
  const { database, services } = context;
  const exerciseId = getCatalogExerciseId(BENCH_PRESS);
  const { performSets } = createLiftSimulation(55, 2.5, createRandom(2027));
  const drafts = listDailyStartTimes(services.getCurrentTime(), 3000).map(
    (startedAt): FinishedSessionDraft => ({
      day: 'push',
      startedAt,
      localDate: getLocalDate(startedAt),
      durationSec: null,
      note: '',
      sourceFileId: null,
      exercises: [{ exerciseId, sets: performSets() }],
    }),
  );
  runTransaction(context, () => insertFinishedSessions(database, drafts, services.createId));
}

const RISING_REPS = [5, 6, 6, 7, 8, 7, 9, 10];

export const CHARTS_SCENARIOS: Scenarios = {
  'chart-one-point': createWeeklyScenario({ sets: [[60, 8]] }),
  'chart-equal-values': createWeeklyScenario({ sets: RISING_REPS.map(() => [60, 8]) }),
  'chart-all-zeros': createWeeklyScenario({
    sets: RISING_REPS.map((reps) => [0, reps]),
    durationSec: null,
  }),
  'chart-old-history': createWeeklyScenario({
    sets: RISING_REPS.map((reps) => [102.5, reps]),
    lastSessionAgeDays: 400,
  }),
  'chart-long-history': loadLongHistory,
  'chart-bodyweight': createWeeklyScenario({
    slug: 'push-up',
    sets: RISING_REPS.map((reps) => [0, reps * 2]),
  }),
  'chart-assisted': createWeeklyScenario({
    slug: 'assisted-pull-up',
    sets: RISING_REPS.map((reps, index) => [35 - 5 * Math.floor(index / 2), reps]),
  }),
};
