import type { Scenarios } from './Scenario';

export const CSV_SCENARIOS: Scenarios = {};
