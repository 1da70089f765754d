import { createTestContext } from '@test/createTestContext';
import moment from 'moment';
import { createBackup } from '@/application/backup/writeBackup';
import type { BackupErrorReason } from '@/domain/backup/BackupError';
import { loadHistory } from '../scenarios/loadHistory';
import { listSixMonthStartTimes } from '../scenarios/startTimes';
import type { Conditions, FakeServices } from './Conditions';

const BACKUP_AGES_DAYS = [45, 17, 10, 4];
const SLOW_DELAY_MS = 14_000;

/** Fills the Drive, until the next reload, with earlier backups of the `six-months` scenario. */
async function addEarlierBackups({ cloudDrive }: FakeServices): Promise<void> {
  const startTimes = listSixMonthStartTimes(new Date());
  for (const ageDays of BACKUP_AGES_DAYS) {
    const exportedAt = moment().subtract(ageDays, 'days').hour(20).minute(ageDays).toDate();
    const context = await createTestContext();
    context.services.getCurrentTime = () => exportedAt;
    loadHistory(
      context,
      startTimes.filter((startedAt) => startedAt < exportedAt),
    );
    const { name, chunks } = await createBackup(context);
    cloudDrive.backupStore.addFile(name, chunks.join(''), exportedAt);
  }
}

function createFailureCondition(errorReason: BackupErrorReason) {
  return ({ cloudDrive }: FakeServices) => {
    cloudDrive.backupStore.behavior.errorReason = errorReason;
  };
}

export const BACKUP_CONDITIONS: Conditions = {
  'drive-down': createFailureCondition('unavailable'),
  'drive-full': createFailureCondition('driveFull'),
  'drive-has-backups': addEarlierBackups,
  'drive-no-permission': createFailureCondition('permissionMissing'),
  'drive-not-set-up'(services) {
    Object.assign(services, { cloudDrive: null });
  },
  'drive-offline': createFailureCondition('offline'),
  'drive-refuses': createFailureCondition('refused'),
  'drive-sign-in-expired': createFailureCondition('signInRequired'),
  'drive-slow'({ cloudDrive }) {
    cloudDrive.backupStore.behavior.delayMs = SLOW_DELAY_MS;
  },
};
