import type { AppContext } from '@/application/AppContext';
import { changeSettings } from '@/application/changeSettings';
import { getByName } from '../getByName';
import { loadExtremeValues } from './loadExtremeValues';
import { loadHistory } from './loadHistory';
import { listDailyStartTimes, listSixMonthStartTimes } from './startTimes';

/** Stores sample data in a fresh install. */
type Scenario = (context: AppContext) => void | Promise<void>;

function createDailyScenario(sessionCount: number): Scenario {
  return (context) =>
    loadHistory(context, listDailyStartTimes(context.services.getCurrentTime(), sessionCount));
}

const SCENARIOS: Record<string, Scenario> = {
  empty: () => undefined,
  extremes: loadExtremeValues,
  large: createDailyScenario(10_000),
  'rest-day'(context) {
    loadHistory(context, listDailyStartTimes(context.services.getCurrentTime(), 3));
    changeSettings(context, { schedule: 'five' });
  },
  'six-months': (context) =>
    loadHistory(context, listSixMonthStartTimes(context.services.getCurrentTime())),
};

/** Returns the scenario `name`. `daily-N` has one session on each of the last N days. */
export function getScenario(name: string): Scenario {
  const sessionCount = /^daily-(\d+)$/.exec(name)?.[1];
  if (sessionCount) return createDailyScenario(Number(sessionCount));
  return getByName(SCENARIOS, name, 'scenario');
}
