import { v4 } from 'uuid';
import { BackupError, type BackupErrorReason } from '@/domain/backup/BackupError';
import { DRIVE_TIMEOUT_MS, type BackupStore, type StoredBackup } from '@/services/BackupStore';

export type FakeDriveFile = { metadata: StoredBackup; text: string };

type Behavior = {
  /** Every call rejects with this reason, such as `offline` or `refused`. */
  errorReason: BackupErrorReason | null;
  /** Every call takes this long. At `DRIVE_TIMEOUT_MS` it times out. */
  delayMs: number;
};

/** Creates an in-memory `BackupStore`. Its `behavior` makes it fail, refuse or respond slowly. */
export function createFakeBackupStore() {
  const filesById = new Map<string, FakeDriveFile>();
  const behavior: Behavior = { errorReason: null, delayMs: 0 };

  async function simulateRequest() {
    const { errorReason, delayMs } = behavior;
    if (delayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, DRIVE_TIMEOUT_MS)));
    if (delayMs >= DRIVE_TIMEOUT_MS) throw new BackupError('offline', 'Simulated timeout');
    if (errorReason) throw new BackupError(errorReason, `Simulated failure "${errorReason}"`);
  }

  function requireFile(id: string): FakeDriveFile {
    const file = filesById.get(id);
    if (!file) throw new BackupError('notFound', `No file has id "${id}"`);
    return file;
  }

  function addFile(name: string, text: string, createdAt = new Date()): StoredBackup {
    const metadata = { id: v4(), name, createdAt, byteCount: text.length };
    filesById.set(metadata.id, { metadata, text });
    return metadata;
  }

  const backupStore: BackupStore = {
    async list() {
      await simulateRequest();
      return [...filesById.values()]
        .map((file) => file.metadata)
        .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime())
        .reverse();
    },
    async put(name, text, onProgress) {
      await simulateRequest();
      onProgress?.(text.length);
      return addFile(name, text);
    },
    async get(id, onProgress) {
      await simulateRequest();
      const { text } = requireFile(id);
      onProgress?.(text.length);
      return text;
    },
    async remove(id) {
      await simulateRequest();
      filesById.delete(requireFile(id).metadata.id);
    },
  };
  return { ...backupStore, addFile, behavior, filesById };
}
