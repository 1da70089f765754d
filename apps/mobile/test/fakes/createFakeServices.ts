import { v4 } from 'uuid';
import type { Services } from '@/services/Services';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeHaptics } from './createFakeHaptics';
import type { SqlJsConnection } from './createSqlJsConnection';

/** Creates in-memory services, with their state exposed, for tests, tools and the preview. */
export function createFakeServices(connection: SqlJsConnection) {
  const loggedErrors: unknown[] = [];
  const wakeLock = { isHeld: false };

  const services = {
    acquireWakeLock() {
      wakeLock.isHeld = true;
      return () => {
        wakeLock.isHeld = false;
      };
    },
    appLifecycle: createFakeAppLifecycle(),
    createId: () => v4(),
    getCurrentTime: () => new Date(),
    haptics: createFakeHaptics(),
    logError(error) {
      loggedErrors.push(error);
    },
    openSqlConnection: () => connection,
    region: { languageTag: 'en-GB', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true },
  } satisfies Services;

  return { ...services, connection, loggedErrors, wakeLock };
}
