import type { DriveAccount } from '@/services/CloudDrive';
import { createFakeBackupStore } from './createFakeBackupStore';

/** Creates an in-memory Drive whose sign-in succeeds without a prompt. */
export function createFakeCloudDrive() {
  const account: DriveAccount = {
    signIn: () => Promise.resolve(true),
    signOut: () => Promise.resolve(),
  };
  return { account, backupStore: createFakeBackupStore() };
}
