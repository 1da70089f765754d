import type { Scenarios } from './Scenario';

export const BACKUP_SCENARIOS: Scenarios = {};
