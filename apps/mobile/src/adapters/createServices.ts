import type { Services } from '@/services/Services';
import { acquireWakeLock } from './acquireWakeLock';
import { appLifecycle } from './appLifecycle';
import { createId } from './createId';
import { getRegion } from './getRegion';
import { haptics } from './haptics';
import { logError } from './logError';
import { openSqlConnection } from './openSqlConnection';

export function createServices(): Services {
  return {
    openSqlConnection,
    getCurrentTime: () => new Date(),
    createId,
    region: getRegion(),
    acquireWakeLock,
    appLifecycle,
    haptics,
    logError,
  };
}
