import type { Scenarios } from './Scenario';

export const PROGRAM_SCENARIOS: Scenarios = {};
