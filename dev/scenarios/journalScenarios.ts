import type { Scenarios } from './Scenario';

export const JOURNAL_SCENARIOS: Scenarios = {};
