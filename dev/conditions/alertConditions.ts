import type { Conditions } from './Conditions';

export const ALERT_CONDITIONS: Conditions = {};
