import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DRIVE_TIMEOUT_MS } from '@/services/BackupStore';
import type { CloudDrive } from '@/services/CloudDrive';
import { createDriveBackupStore } from './drive/createDriveBackupStore';
import { createGoogleAccount } from './drive/createGoogleAccount';

const GOOGLE_API_URL = 'https://www.googleapis.com';

function getClientConfig(): { clientId?: string; applicationId?: string } {
  return Platform.OS === 'ios'
    ? {
        clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        applicationId: Constants.expoConfig?.ios?.bundleIdentifier,
      }
    : {
        clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
        applicationId: Constants.expoConfig?.android?.package,
      };
}

/** Returns null when the build has no OAuth client id for this platform. */
export function createCloudDrive(): CloudDrive | null {
  const { clientId, applicationId } = getClientConfig();
  if (!clientId || !applicationId) return null;

  const account = createGoogleAccount({ clientId, redirectUri: `${applicationId}:/oauthredirect` });
  const backupStore = createDriveBackupStore({
    apiUrl: GOOGLE_API_URL,
    tokenSource: account,
    timeoutMs: DRIVE_TIMEOUT_MS,
  });
  return { account, backupStore };
}
