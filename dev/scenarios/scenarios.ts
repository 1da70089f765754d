import { changeSettings } from '@/application/changeSettings';
import { getByName } from '../getByName';
import { loadExtremeValues } from './loadExtremeValues';
import { loadHistory } from './loadHistory';
import { listDailyStartTimes, listSixMonthStartTimes } from './startTimes';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { CHARTS_SCENARIOS } from './chartsScenarios';
import { CSV_SCENARIOS } from './csvScenarios';
import { EXERCISE_DETAIL_SCENARIOS } from './exerciseDetailScenarios';
import { GUIDANCE_SCENARIOS } from './guidanceScenarios';
import { JOURNAL_SCENARIOS } from './journalScenarios';
import { PROGRAM_SCENARIOS } from './programScenarios';
import type { Scenario, Scenarios } from './Scenario';

function createDailyScenario(sessionCount: number): Scenario {
  return (context) =>
    loadHistory(context, listDailyStartTimes(context.services.getCurrentTime(), sessionCount));
}

const SCENARIOS: Scenarios = {
  ...BACKUP_SCENARIOS,
  ...CHARTS_SCENARIOS,
  ...CSV_SCENARIOS,
  ...EXERCISE_DETAIL_SCENARIOS,
  ...GUIDANCE_SCENARIOS,
  ...JOURNAL_SCENARIOS,
  ...PROGRAM_SCENARIOS,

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
