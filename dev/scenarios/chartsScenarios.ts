import type { Scenarios } from './Scenario';

export const CHARTS_SCENARIOS: Scenarios = {};
