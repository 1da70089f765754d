import type { AlertPermissions, RestNotification } from '@/services/RestNotifier';

/** Creates a notifier that has both permissions, delivers on time and displays nothing. */
export function createFakeRestNotifier() {
  const permissions: AlertPermissions = { notifications: 'granted', exactAlarms: 'granted' };
  const tapListeners = new Set<() => void>();

  const notifier = {
    permissions,
    /** The notification permission after the system prompt. */
    promptResult: 'granted' as AlertPermissions['notifications'],
    promptCount: 0,
    settingsOpenCount: 0,
    scheduledNotification: null as RestNotification | null,
    testNotification: null as RestNotification | null,

    getPermissions: async () => ({ ...permissions }),
    async requestNotificationPermission() {
      notifier.promptCount += 1;
      permissions.notifications = notifier.promptResult;
    },
    async requestExactAlarmPermission() {
      permissions.exactAlarms = 'granted';
    },
    async openSystemSettings() {
      notifier.settingsOpenCount += 1;
    },
    async scheduleNotification(notification: RestNotification) {
      notifier.scheduledNotification = notification;
    },
    async scheduleTestNotification(notification: RestNotification) {
      notifier.testNotification = notification;
    },
    async cancelNotification() {
      notifier.scheduledNotification = null;
    },
    async isNotificationPending(): Promise<boolean> {
      return (notifier.scheduledNotification?.dueAtMs ?? 0) > Date.now();
    },
    setDeliveryHandler: () => () => undefined,
    subscribeToTap(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification() {
      for (const listener of tapListeners) listener();
    },
  };
  return notifier;
}
