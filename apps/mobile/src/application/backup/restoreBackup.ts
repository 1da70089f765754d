import { replaceAllRows } from '@/data/backup/replaceAllRows';
import { applyCatalog } from '@/data/catalog/applyCatalog';
import { CATALOG } from '@/data/catalog/catalog';
import type { BackupFile } from '@/domain/backup/backupFile';
import type { Exercise } from '@/domain/model';
import type { Services } from '@/services/Services';
import type { AppContext } from '../AppContext';
import { removeUnusedPhotos } from '../removeUnusedPhotos';
import { runTransaction } from '../runTransaction';
import { ignoreProgress } from './BackupProgress';
import { writeSnapshotDraft } from './writeBackup';

/**
 * Writes the backup's photos without overwriting a stored file, and returns the backup's exercises.
 * A photo whose name is stored with other bytes gets a new name, which its exercise then has.
 */
async function stagePhotos(
  { photoStore, createId }: Services,
  { photos, exercises }: BackupFile,
): Promise<Exercise[]> {
  const storedFileNames = new Set(await photoStore.listFileNames());
  const newFileNames = new Map<string | null, string>();
  for (const { fileName, base64 } of photos) {
    if (!storedFileNames.has(fileName)) {
      await photoStore.writeBase64(fileName, base64);
    } else if ((await photoStore.readBase64(fileName)) !== base64) {
      const newFileName = `${createId()}.jpg`;
      await photoStore.writeBase64(newFileName, base64);
      newFileNames.set(fileName, newFileName);
    }
  }
  return exercises.map((exercise) => ({
    ...exercise,
    photoFileName: newFileNames.get(exercise.photoFileName) ?? exercise.photoFileName,
  }));
}

/**
 * Replaces all data with `backup`, and keeps the replaced data as the snapshot. When it rejects,
 * the data, the photos and the previous snapshot are unchanged.
 */
export async function restoreBackup(
  context: AppContext,
  backup: BackupFile,
  onProgress = ignoreProgress,
): Promise<void> {
  const { database, services } = context;
  try {
    await writeSnapshotDraft(context, onProgress);
    await onProgress({ step: 'restoring' });
    const exercises = await stagePhotos(services, backup);
    runTransaction(context, () => {
      replaceAllRows(database, { ...backup, exercises });
      applyCatalog(database, CATALOG, services.getCurrentTime());
    });
    // The transaction has committed, so a failure to rename the draft is not a failed restore.
    await services.snapshotStore.commitDraft().catch(services.logError);
  } catch (error) {
    services.snapshotStore.discardDraft();
    throw error;
  } finally {
    // This removes the replaced photos after a commit, and the staged ones after a failure.
    await removeUnusedPhotos(context);
  }
}
