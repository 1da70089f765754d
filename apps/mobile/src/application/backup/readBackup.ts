import { CATALOG, getCatalogExerciseId } from '@/data/catalog/catalog';
import { BackupError, InvalidFieldError } from '@/domain/backup/BackupError';
import { MAX_BACKUP_BYTE_COUNT, type BackupFile } from '@/domain/backup/backupFile';
import { decodeBackupRows, parseBackupEnvelope } from '@/domain/backup/decodeBackup';
import type { PickedDocument } from '@/services/DocumentExchange';
import type { AppContext } from '../AppContext';
import { ignoreProgress, type ProgressListener } from './BackupProgress';

/** `applyCatalog` matches by slug, so it would insert a catalog id again if its slug differed. */
function validateCatalogSlugs({ exercises }: BackupFile): void {
  const slugsById = new Map(CATALOG.map(({ slug }) => [getCatalogExerciseId(slug), slug]));
  for (const [index, { id, slug }] of exercises.entries()) {
    const expectedSlug = slugsById.get(id);
    if (expectedSlug !== undefined && slug !== expectedSlug)
      throw new InvalidFieldError(`exercises[${index}].slug`, `Expected "${expectedSlug}"`);
  }
}

/** A function of its own, so that the text can be garbage-collected once it is parsed. */
async function readEnvelope(readText: () => Promise<string>, onProgress: ProgressListener) {
  await onProgress({ step: 'reading' });
  const text = await readText();
  await onProgress({ step: 'validating', fraction: 0 });
  return parseBackupEnvelope(text);
}

async function readAndValidate(
  readText: () => Promise<string>,
  onProgress: ProgressListener,
): Promise<BackupFile> {
  const backup = await decodeBackupRows(await readEnvelope(readText, onProgress), (fraction) =>
    onProgress({ step: 'validating', fraction }),
  );
  validateCatalogSlugs(backup);
  return backup;
}

/** Reads and validates a backup without changing any data. Rejects with a `BackupError`. */
export async function readBackup(
  { byteCount, readText }: Omit<PickedDocument, 'name'>,
  onProgress = ignoreProgress,
): Promise<BackupFile> {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      'fileTooLarge',
      `Backup has ${byteCount} bytes, expected at most ${MAX_BACKUP_BYTE_COUNT}`,
    );
  }
  try {
    return await readAndValidate(readText, onProgress);
  } catch (error) {
    // On iOS, `readText` rejects for a file that is not text.
    throw error instanceof BackupError ? error : new BackupError('unreadable', String(error));
  }
}

/** Reads the data that the last restore replaced. Restoring it undoes that restore. */
export function readSnapshot(
  { services }: AppContext,
  onProgress = ignoreProgress,
): Promise<BackupFile> {
  return readAndValidate(services.snapshotStore.readSnapshot, onProgress);
}
