import { useDialog, useToast, type DialogAction } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { ProgressListener } from '@/application/backup/BackupProgress';
import {
  backUpToDrive,
  readDriveBackup,
  RETAINED_BACKUP_COUNT,
  signInToDrive,
  signOutOfDrive,
} from '@/application/backup/driveOperations';
import { countFinishedSessions } from '@/data/backup/sessionCounts';
import { hasErrorReason } from '@/domain/backup/BackupError';
import type { BackupFile } from '@/domain/backup/backupFile';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import type { StoredBackup } from '@/services/BackupStore';
import { useBackupFormatter } from './useBackupFormatter';
import type { BackupTask } from './useBackupTask';
import { useDriveBackups } from './useDriveBackups';

export type DriveStatus = 'notSetUp' | 'signedOut' | 'signedIn';

function useDriveStatus(): DriveStatus {
  const { services } = useAppContext();
  const backupProvider = useAppState((state) => state.settings.backupProvider);
  if (!services.cloudDrive) return 'notSetUp';
  return backupProvider === 'drive' ? 'signedIn' : 'signedOut';
}

/** The state and actions of Drive. `proposeRestore` receives each downloaded backup. */
export function useDrive(
  { startTask, showError, clearError }: BackupTask,
  proposeRestore: (backup: BackupFile) => void,
) {
  const { t } = useTranslation();
  const { formatBackupTime } = useBackupFormatter();
  const context = useAppContext();
  const showDialog = useDialog();
  const showToast = useToast();
  const status = useDriveStatus();
  const { backups, reloadBackups } = useDriveBackups(status === 'signedIn', showError);

  const isJournalEmpty = () => countFinishedSessions(context.database) === 0;
  /** A failure shows only in the list, so it does not replace the result of the current task. */
  const reloadInBackground = () => void reloadBackups().catch(context.services.logError);

  function openBackup(storedBackup: StoredBackup) {
    startTask(async (onProgress) => {
      try {
        proposeRestore(await readDriveBackup(context, storedBackup, onProgress));
      } catch (error) {
        if (hasErrorReason(error, 'notFound')) reloadInBackground();
        throw error;
      }
    });
  }

  /** Offers to restore the latest backup. Resolves with false when Drive has none. */
  async function offerRestore(onProgress: ProgressListener, declineActions: DialogAction[]) {
    await onProgress({ step: 'listing' });
    const [latestBackup] = await reloadBackups();
    if (!latestBackup) return false;
    showDialog({
      title: t('backup.offer.title'),
      message: t('backup.offer.message', {
        date: formatBackupTime(latestBackup.createdAt),
        count: RETAINED_BACKUP_COUNT,
      }),
      actions: [
        {
          label: t('backup.offer.restore'),
          variant: 'primary',
          onPress: () => openBackup(latestBackup),
        },
        ...declineActions,
      ],
    });
    return true;
  }

  function signIn() {
    startTask(async (onProgress) => {
      await onProgress({ step: 'signingIn' });
      if (!(await signInToDrive(context))) return;
      if (isJournalEmpty()) await offerRestore(onProgress, [{ label: t('backup.offer.notNow') }]);
      else reloadBackups().catch(showError);
    });
  }

  async function uploadBackup(onProgress: ProgressListener) {
    await backUpToDrive(context, onProgress);
    showToast({ message: t('backup.drive.backedUp') });
    reloadInBackground();
  }

  function startBackup() {
    startTask(async (onProgress) => {
      const declineActions = [
        { label: t('backup.offer.backUpAnyway'), onPress: () => startTask(uploadBackup) },
        { label: t('common.cancel') },
      ];
      const isRestoreOffered = isJournalEmpty() && (await offerRestore(onProgress, declineActions));
      if (!isRestoreOffered) await uploadBackup(onProgress);
    });
  }

  function retryList() {
    clearError();
    reloadBackups().catch(showError);
  }

  const signOut = () => startTask(() => signOutOfDrive(context));

  return { status, backups, signIn, signOut, startBackup, openBackup, retryList };
}
