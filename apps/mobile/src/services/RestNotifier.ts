export type AlertPermissions = {
  /** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
  notifications: 'granted' | 'requestable' | 'blocked';
  /** While it is `denied`, Android may deliver a notification late. iOS reports `notRequired`. */
  exactAlarms: 'granted' | 'denied' | 'notRequired';
};

export type AlertPermissionName = keyof AlertPermissions;

export type RestNotification = {
  title: string;
  body: string;
  dueAtMs: number;
  vibrate: boolean;
  light: boolean;
};

/** The local notification that signals the end of a rest while the app is in the background. */
export type RestNotifier = {
  getPermissions: () => Promise<AlertPermissions>;
  /** Shows the system prompt, and resolves when it is answered. */
  requestNotificationPermission: () => Promise<void>;
  /** Opens Android's exact alarm settings, and resolves on return to the app. */
  requestExactAlarmPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Replaces the pending rest notification. */
  scheduleNotification: (notification: RestNotification) => Promise<void>;
  /** Schedules a notification that also shows in the foreground and does not replace the rest's. */
  scheduleTestNotification: (notification: RestNotification) => Promise<void>;
  /** Removes the rest notification, whether pending or delivered. */
  cancelNotification: () => Promise<void>;
  isNotificationPending: () => Promise<boolean>;
  /**
   * Sets `shouldShow`, which decides whether a rest notification is shown when the system delivers
   * it to the running app. Returns the function that removes it.
   */
  setDeliveryHandler: (shouldShow: () => boolean) => () => void;
  /** Calls `listener` when the rest notification is tapped. Returns the unsubscribe function. */
  subscribeToTap: (listener: () => void) => () => void;
};
