import { changeSettings } from '@/application/changeSettings';
import { loadHistory } from './loadHistory';
import type { Scenarios } from './Scenario';
import { listDailyStartTimes } from './startTimes';

export const BACKUP_SCENARIOS: Scenarios = {
  'never-backed-up'(context) {
    loadHistory(context, listDailyStartTimes(context.services.getCurrentTime(), 15));
    changeSettings(context, { lastBackupAt: null });
  },
};
