import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertPermissions, RestNotification, RestNotifier } from '@/services/RestNotifier';
import { REST_VIBRATION_PATTERN_MS } from './haptics';
import { createRestChannels, getChannelId } from './restChannels';

const REST_IDENTIFIER = 'rest-over';
const TEST_IDENTIFIER = 'rest-test';

/** Android drops, and iOS rejects, a trigger date that has passed when the request reaches it. */
const MIN_TRIGGER_DELAY_MS = 2000;

/**
 * expo-notifications marks content without a sound or a vibration pattern as silent, which on
 * Android overrides the channel. This pattern leaves the light and the banner to the channel.
 */
const EMPTY_VIBRATION_PATTERN_MS = [0];

function calculateTriggerTimeMs(dueAtMs: number): number {
  const timeMs = Math.max(dueAtMs, Date.now() + MIN_TRIGGER_DELAY_MS);
  // iOS truncates the date to whole seconds, which would deliver before `dueAtMs`.
  return Platform.OS === 'ios' ? Math.ceil(timeMs / 1000) * 1000 : timeMs;
}

async function scheduleRequest(identifier: string, notification: RestNotification): Promise<void> {
  const { title, body, dueAtMs, vibrate } = notification;
  await createRestChannels();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title,
      body,
      // iOS vibrates only together with a sound.
      sound: Platform.OS === 'ios' && vibrate,
      vibrate: vibrate ? REST_VIBRATION_PATTERN_MS : EMPTY_VIBRATION_PATTERN_MS,
      priority: Notifications.AndroidNotificationPriority.HIGH,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: calculateTriggerTimeMs(dueAtMs),
      channelId: getChannelId(notification),
      delivery: 'alarmClock',
    },
  });
}

async function getNotificationPermission(): Promise<AlertPermissions['notifications']> {
  // Unlike `granted`, `status` also reflects Android's switch for all of the app's notifications.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function getExactAlarmPermission(): Promise<AlertPermissions['exactAlarms']> {
  if (Platform.OS !== 'android') return 'notRequired';
  const { granted } = await Notifications.getExactAlarmPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

function setForegroundHandler(shouldShowRestNotification: () => boolean): void {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      const isShown = request.identifier !== REST_IDENTIFIER || shouldShowRestNotification();
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
}

export function createRestNotifier(): RestNotifier {
  return {
    getPermissions: async () => ({
      notifications: await getNotificationPermission(),
      exactAlarms: await getExactAlarmPermission(),
    }),
    async requestNotificationPermission() {
      // Android 13 shows the prompt only when a channel exists.
      await createRestChannels();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    openSystemSettings: () => Linking.openSettings(),
    scheduleNotification: (notification) => scheduleRequest(REST_IDENTIFIER, notification),
    scheduleTestNotification: (notification) => scheduleRequest(TEST_IDENTIFIER, notification),
    async cancelNotification() {
      await Notifications.cancelScheduledNotificationAsync(REST_IDENTIFIER);
      await Notifications.dismissNotificationAsync(REST_IDENTIFIER);
    },
    async isNotificationPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some(({ identifier }) => identifier === REST_IDENTIFIER);
    },
    setDeliveryHandler(shouldShow) {
      setForegroundHandler(shouldShow);
      return () => setForegroundHandler(() => true);
    },
    subscribeToTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (response.notification.request.identifier === REST_IDENTIFIER) listener();
      });
      return () => subscription.remove();
    },
  };
}
