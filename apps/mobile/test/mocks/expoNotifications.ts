import { Platform } from 'react-native';

function createSystemState() {
  return {
    permission: { status: 'granted', canAskAgain: true },
    hasExactAlarms: true,
    /** How long after its trigger date an alarm fires. */
    deliveryDelayMs: 0,
    isAppInForeground: () => true,
    channels: new Map(),
    pendingRequests: new Map(),
    shownRequests: [],
    handler: undefined,
    responseListener: undefined,
  };
}

export const notificationSystem = createSystemState();

/** Restores the initial state, with `overrides`. */
export function resetNotificationSystem(overrides = {}) {
  Object.assign(notificationSystem, createSystemState(), overrides);
}

async function deliverRequest(request) {
  const { pendingRequests, shownRequests, handler, isAppInForeground } = notificationSystem;
  if (pendingRequests.get(request.identifier) !== request) return;
  pendingRequests.delete(request.identifier);
  const behavior = isAppInForeground() ? await handler?.handleNotification({ request }) : undefined;
  if (behavior?.shouldShowBanner ?? true) shownRequests.push(request);
}

async function scheduleNotificationAsync(request) {
  const { date } = request.trigger;
  const triggerTimeMs = Platform.OS === 'ios' ? Math.floor(date / 1000) * 1000 : date;
  const delayMs = triggerTimeMs - Date.now();
  if (delayMs <= 0) return;
  notificationSystem.pendingRequests.set(request.identifier, request);
  setTimeout(() => deliverRequest(request), delayMs + notificationSystem.deliveryDelayMs);
}

/** Replaces expo-notifications in `jest.mock`, with the scheduling rules of its native code. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync,
  cancelScheduledNotificationAsync: async (id) => notificationSystem.pendingRequests.delete(id),
  getAllScheduledNotificationsAsync: async () => [...notificationSystem.pendingRequests.values()],
  dismissNotificationAsync: jest.fn(),
  setNotificationChannelAsync: async (id, channel) => notificationSystem.channels.set(id, channel),
  getPermissionsAsync: async () => notificationSystem.permission,
  getExactAlarmPermissionsAsync: async () => ({ granted: notificationSystem.hasExactAlarms }),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler(handler) {
    notificationSystem.handler = handler;
  },
  addNotificationResponseReceivedListener(listener) {
    notificationSystem.responseListener = listener;
    return { remove: () => (notificationSystem.responseListener = undefined) };
  },
};
