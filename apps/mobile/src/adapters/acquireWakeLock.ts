import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logError } from './logError';

const WAKE_LOCK_TAG = 'active-session';

export function acquireWakeLock(): () => void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(logError);
  return () => {
    deactivateKeepAwake(WAKE_LOCK_TAG).catch(logError);
  };
}
