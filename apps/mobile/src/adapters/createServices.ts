import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '@/services/Services';
import { acquireWakeLock } from './acquireWakeLock';
import { appLifecycle } from './appLifecycle';
import { createId } from './createId';
import { createCloudDrive } from './createCloudDrive';
import { createDocumentExchange } from './createDocumentExchange';
import { createFeedbackComposer } from './createFeedbackComposer';
import { createImageCache } from './createImageCache';
import { createPhotoPicker } from './createPhotoPicker';
import { createPhotoStore } from './createPhotoStore';
import { createRestNotifier } from './createRestNotifier';
import { createSnapshotStore } from './createSnapshotStore';
import { getRegion } from './getRegion';
import { haptics } from './haptics';
import { logError } from './logError';
import { NativeImageViewer } from './NativeImageViewer';
import { openSqlConnection } from './openSqlConnection';
import { waitForPaint } from './waitForPaint';

export function createServices(): Services {
  return {
    openSqlConnection,
    getCurrentTime: () => new Date(),
    createId,
    region: getRegion(),
    acquireWakeLock,
    appLifecycle,
    haptics,
    hideSplashScreen: SplashScreen.hide,
    waitForPaint,
    appVersion: Constants.expoConfig?.version ?? '',
    cloudDrive: createCloudDrive(),
    documentExchange: createDocumentExchange(),
    feedbackComposer: createFeedbackComposer(),
    imageCache: createImageCache(),
    photoPicker: createPhotoPicker(),
    photoStore: createPhotoStore(),
    restNotifier: createRestNotifier(),
    snapshotStore: createSnapshotStore(),
    ImageViewer: NativeImageViewer,
    logError,
  };
}
