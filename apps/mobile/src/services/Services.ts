import type { CloudDrive } from './CloudDrive';
import type { DocumentExchange } from './DocumentExchange';
import type { FeedbackComposer } from './FeedbackComposer';
import type { ImageCache } from './ImageCache';
import type { ImageViewer } from './ImageViewer';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStore } from './PhotoStore';
import type { RestNotifier } from './RestNotifier';
import type { SnapshotStore } from './SnapshotStore';
import type { SqlConnection } from './SqlConnection';

export type Region = {
  /** BCP 47 tag of the device locale, such as `de-DE`. */
  languageTag: string;
  /** ISO 3166-1 code of the device region, such as `DE`. */
  regionCode: string | null;
  /** 0 is Sunday and 1 is Monday. */
  firstWeekday: number;
  uses24HourClock: boolean;
};

export type AppLifecycle = {
  isInForeground: () => boolean;
  /** Calls `listener` on each transition, and returns the function that unsubscribes it. */
  subscribe: (listener: (isInForeground: boolean) => void) => () => void;
};

export type Haptics = {
  /** Plays the light impact that confirms an action. */
  playImpact: () => void;
  /** Plays the vibration pattern that signals the end of a rest. */
  playRestAlert: () => void;
};

/** Everything that the app needs from the platform. Each entry point supplies an implementation. */
export type Services = {
  openSqlConnection: () => SqlConnection;
  getCurrentTime: () => Date;
  /** Returns a new UUID. */
  createId: () => string;
  region: Region;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  /** Resolves after the next frame, so that progress is painted between synchronous steps. */
  waitForPaint: () => Promise<void>;
  hideSplashScreen: () => void;
  appVersion: string;
  /** Null in a build without Google client ids. */
  cloudDrive: CloudDrive | null;
  documentExchange: DocumentExchange;
  feedbackComposer: FeedbackComposer;
  imageCache: ImageCache;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  restNotifier: RestNotifier;
  snapshotStore: SnapshotStore;
  ImageViewer: ImageViewer;
  /** Records an error that the app has handled. */
  logError: (error: unknown) => void;
};
