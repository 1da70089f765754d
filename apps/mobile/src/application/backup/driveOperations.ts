import { BackupError, hasErrorReason } from '@/domain/backup/BackupError';
import type { BackupFile } from '@/domain/backup/backupFile';
import { isBackupFileName } from '@/domain/backup/backupFileName';
import type { BackupStore, StoredBackup, TransferListener } from '@/services/BackupStore';
import type { CloudDrive } from '@/services/CloudDrive';
import type { AppContext } from '../AppContext';
import { changeSettings } from '../changeSettings';
import { ignoreProgress, type BackupProgress, type ProgressListener } from './BackupProgress';
import { readBackup } from './readBackup';
import { createBackup } from './writeBackup';

export const RETAINED_BACKUP_COUNT = 10;

function requireCloudDrive({ services }: AppContext): CloudDrive {
  if (!services.cloudDrive) throw new Error('services.cloudDrive is null in this build');
  return services.cloudDrive;
}

/**
 * Resolves with false when the user cancels. `backupProvider` records the sign-in, so tokens that
 * the iOS keychain kept through a reinstall are never used.
 */
export async function signInToDrive(context: AppContext): Promise<boolean> {
  const isSignedIn = await requireCloudDrive(context).account.signIn();
  if (isSignedIn) changeSettings(context, { backupProvider: 'drive' });
  return isSignedIn;
}

export async function signOutOfDrive(context: AppContext): Promise<void> {
  await requireCloudDrive(context).account.signOut();
  changeSettings(context, { backupProvider: 'none' });
}

/** Runs `sendRequest` when signed in, and signs out only when Drive no longer accepts the tokens. */
async function callBackupStore<Result>(
  context: AppContext,
  sendRequest: (backupStore: BackupStore) => Promise<Result>,
): Promise<Result> {
  if (context.store.getState().settings.backupProvider !== 'drive')
    throw new BackupError('signInRequired', 'Expected backupProvider to be "drive"');
  try {
    return await sendRequest(requireCloudDrive(context).backupStore);
  } catch (error) {
    if (hasErrorReason(error, 'signInRequired')) await signOutOfDrive(context);
    throw error;
  }
}

function createTransferListener(
  onProgress: ProgressListener,
  step: BackupProgress['step'],
  totalByteCount: number,
): TransferListener {
  return (byteCount) => {
    void onProgress({
      step,
      fraction: byteCount < totalByteCount ? byteCount / totalByteCount : 1,
    });
  };
}

/** Resolves with the backups on Drive, newest first. */
export async function listDriveBackups(context: AppContext): Promise<StoredBackup[]> {
  const files = await callBackupStore(context, (backupStore) => backupStore.list());
  return files.filter((file) => isBackupFileName(file.name));
}

async function pruneDriveBackups(context: AppContext, uploadedId: string): Promise<void> {
  const earlierBackups = (await listDriveBackups(context)).filter(({ id }) => id !== uploadedId);
  for (const { id } of earlierBackups.slice(RETAINED_BACKUP_COUNT - 1))
    await callBackupStore(context, (backupStore) => backupStore.remove(id));
}

/** Uploads a backup, then deletes all but the newest ones. A failed deletion is only logged. */
export async function backUpToDrive(
  context: AppContext,
  onProgress = ignoreProgress,
): Promise<void> {
  const { name, chunks, exportedAt } = await createBackup(context, onProgress);
  // `splice` releases the chunks, so the upload holds one copy of the text.
  const text = chunks.splice(0).join('');
  await onProgress({ step: 'uploading', fraction: 0 });
  const { id } = await callBackupStore(context, (backupStore) =>
    backupStore.put(name, text, createTransferListener(onProgress, 'uploading', text.length)),
  );
  changeSettings(context, { lastBackupAt: exportedAt });
  await pruneDriveBackups(context, id).catch(context.services.logError);
}

export function readDriveBackup(
  context: AppContext,
  { id, byteCount }: StoredBackup,
  onProgress = ignoreProgress,
): Promise<BackupFile> {
  const readText = () =>
    callBackupStore(context, (backupStore) =>
      backupStore.get(id, createTransferListener(onProgress, 'reading', byteCount)),
    );
  return readBackup({ byteCount, readText }, onProgress);
}
