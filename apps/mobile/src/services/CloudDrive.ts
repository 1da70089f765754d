import type { BackupStore } from './BackupStore';

export type DriveAccount = {
  /** Resolves with false when the user cancels, and rejects with a `BackupError`. */
  signIn: () => Promise<boolean>;
  /** Deletes this device's tokens. It does not revoke them, which would sign out every device. */
  signOut: () => Promise<void>;
};

export type CloudDrive = { account: DriveAccount; backupStore: BackupStore };
