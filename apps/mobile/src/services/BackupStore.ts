/** A request fails with the reason `offline` after this time without progress. */
export const DRIVE_TIMEOUT_MS = 15_000;

export type StoredBackup = { id: string; name: string; createdAt: Date; byteCount: number };

/** Receives the number of bytes that have been transferred so far. */
export type TransferListener = (byteCount: number) => void;

/** The backups in the cloud. Every method rejects with a `BackupError`. */
export type BackupStore = {
  /** Resolves with every file, newest first. */
  list: () => Promise<StoredBackup[]>;
  /** Stores the ASCII `text` as a new file, and resolves once all of it is confirmed as stored. */
  put: (name: string, text: string, onProgress?: TransferListener) => Promise<StoredBackup>;
  get: (id: string, onProgress?: TransferListener) => Promise<string>;
  remove: (id: string) => Promise<void>;
};
