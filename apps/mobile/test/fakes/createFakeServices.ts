import { v7 } from 'uuid';
import type { Services } from '@/services/Services';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeCloudDrive } from './createFakeCloudDrive';
import { createFakeDocumentExchange } from './createFakeDocumentExchange';
import { createFakeFeedbackComposer } from './createFakeFeedbackComposer';
import { createFakeImageCache } from './createFakeImageCache';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakePhotoStore } from './createFakePhotoStore';
import { createFakeRestNotifier } from './createFakeRestNotifier';
import { createFakeSnapshotStore } from './createFakeSnapshotStore';
import type { SqlJsConnection } from './createSqlJsConnection';
import { FakeImageViewer } from './FakeImageViewer';

/** Creates in-memory services, with their state exposed, for tests, tools and the preview. */
export function createFakeServices(connection: SqlJsConnection) {
  const loggedErrors: unknown[] = [];
  const splashScreen = { isVisible: true };
  const wakeLock = { isHeld: false };

  const services = {
    acquireWakeLock() {
      wakeLock.isHeld = true;
      return () => {
        wakeLock.isHeld = false;
      };
    },
    appLifecycle: createFakeAppLifecycle(),
    createId: () => v7(),
    getCurrentTime: () => new Date(),
    haptics: createFakeHaptics(),
    hideSplashScreen() {
      splashScreen.isVisible = false;
    },
    logError(error) {
      loggedErrors.push(error);
    },
    openSqlConnection: () => connection,
    region: { languageTag: 'en-GB', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true },
    waitForPaint: () => Promise.resolve(),
    appVersion: '1.0.0',
    cloudDrive: createFakeCloudDrive(),
    documentExchange: createFakeDocumentExchange(),
    feedbackComposer: createFakeFeedbackComposer(),
    imageCache: createFakeImageCache(),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    restNotifier: createFakeRestNotifier(),
    snapshotStore: createFakeSnapshotStore(),
    ImageViewer: FakeImageViewer as Services['ImageViewer'],
  } satisfies Services;

  return { ...services, connection, loggedErrors, splashScreen, wakeLock };
}
