import { countBackupRows, readBackupPages } from '@/data/backup/backupTables';
import { readSettings } from '@/data/settings';
import { BackupError } from '@/domain/backup/BackupError';
import { MAX_BACKUP_BYTE_COUNT, type BackupTables } from '@/domain/backup/backupFile';
import { createBackupFileName } from '@/domain/backup/backupFileName';
import { encodeBackup, type BackupPages } from '@/domain/backup/encodeBackup';
import { sumBy } from '@/domain/collections';
import type { Exercise, Settings } from '@/domain/model';
import type { PhotoStore } from '@/services/PhotoStore';
import type { AppContext } from '../AppContext';
import { ignoreProgress, type ProgressListener } from './BackupProgress';

type WriteOptions = {
  exportedAt: Date;
  settings: Settings;
  /** Receives the next part of the text, and the share of rows written so far. */
  writeChunk: (text: string, fraction: number) => Promise<void>;
};

async function readUsedPhotos(photoStore: PhotoStore, exercises: Exercise[]) {
  const usedFileNames = new Set(exercises.map((exercise) => exercise.photoFileName));
  const photos: BackupTables['photos'] = [];
  for (const fileName of await photoStore.listFileNames()) {
    if (usedFileNames.has(fileName))
      photos.push({ fileName, base64: await photoStore.readBase64(fileName) });
  }
  return photos;
}

/**
 * No foreign key covers `photoFileName` or `alternativeIds`. A dangling value is omitted, so that
 * one missing photo file does not prevent every later backup.
 */
async function collectPages(
  { database, services }: AppContext,
  settings: Settings,
): Promise<BackupPages> {
  const exercises = [...readBackupPages(database, 'exercises')].flat();
  const slots = [...readBackupPages(database, 'slots')].flat();
  const photos = await readUsedPhotos(services.photoStore, exercises);

  const exerciseIds = new Set(exercises.map((exercise) => exercise.id));
  for (const slot of slots)
    slot.alternativeIds = slot.alternativeIds.filter((id) => exerciseIds.has(id));
  for (const exercise of exercises) {
    if (!photos.some((photo) => photo.fileName === exercise.photoFileName))
      exercise.photoFileName = null;
  }

  return {
    settings: [[settings]],
    photos: photos.map((photo) => [photo]),
    sourceFiles: readBackupPages(database, 'sourceFiles'),
    exercises: [exercises],
    slots: [slots],
    sessions: readBackupPages(database, 'sessions'),
    sessionExercises: readBackupPages(database, 'sessionExercises'),
    sets: readBackupPages(database, 'sets'),
  };
}

async function writeAllData(
  context: AppContext,
  { exportedAt, settings, writeChunk }: WriteOptions,
): Promise<void> {
  const { database, store } = context;
  const { revision } = store.getState();
  const totalRowCount = sumBy(Object.values(countBackupRows(database)), (rowCount) => rowCount);
  let writtenRowCount = 0;

  for (const chunk of encodeBackup(await collectPages(context, settings), exportedAt)) {
    writtenRowCount += chunk.rowCount;
    await writeChunk(chunk.text, Math.min(writtenRowCount / totalRowCount, 1));
  }
  if (store.getState().revision !== revision)
    throw new Error(`Backup is inconsistent: the data changed after revision ${revision}`);
}

/** Returns a backup of all data. Rejects rather than return one that `readBackup` would refuse. */
export async function createBackup(context: AppContext, onProgress = ignoreProgress) {
  const exportedAt = context.services.getCurrentTime();
  const chunks: string[] = [];
  let byteCount = 0;

  await onProgress({ step: 'collecting', fraction: 0 });
  await writeAllData(context, {
    exportedAt,
    // On a phone that restores this backup, it is the last backup.
    settings: { ...readSettings(context.database), lastBackupAt: exportedAt },
    async writeChunk(text, fraction) {
      byteCount += text.length;
      if (byteCount > MAX_BACKUP_BYTE_COUNT)
        throw new BackupError('dataTooLarge', `Backup exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`);
      chunks.push(text);
      await onProgress({ step: 'collecting', fraction });
    },
  });
  return { name: createBackupFileName(exportedAt), exportedAt, chunks };
}

/** Writes all data to the snapshot store's draft. A snapshot has no size limit. */
export async function writeSnapshotDraft(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<void> {
  const { snapshotStore, getCurrentTime } = context.services;
  await onProgress({ step: 'snapshotting', fraction: 0 });
  snapshotStore.discardDraft();
  await writeAllData(context, {
    exportedAt: getCurrentTime(),
    settings: readSettings(context.database),
    async writeChunk(text, fraction) {
      await snapshotStore.appendToDraft(text);
      await onProgress({ step: 'snapshotting', fraction });
    },
  });
}
