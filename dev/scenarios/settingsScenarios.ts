import type { Scenarios } from './Scenario';

export const SETTINGS_SCENARIOS: Scenarios = {};
