import type { Conditions } from './Conditions';

export const BACKUP_CONDITIONS: Conditions = {};
