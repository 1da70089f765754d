import type { Scenarios } from './Scenario';

export const EXERCISE_DETAIL_SCENARIOS: Scenarios = {};
