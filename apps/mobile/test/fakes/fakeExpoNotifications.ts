// Replaces expo-notifications in `jest.mock`, with the scheduling rules of its native code.
import { Platform } from 'react-native';

export * from 'expo-notifications/build/NotificationChannelManager.types';
export * from 'expo-notifications/build/Notifications.types';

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

export async function scheduleNotificationAsync(request) {
  const { date } = request.trigger;
  const triggerTimeMs = Platform.OS === 'ios' ? Math.floor(date / 1000) * 1000 : date;
  const delayMs = triggerTimeMs - Date.now();
  if (delayMs <= 0) return;
  notificationSystem.pendingRequests.set(request.identifier, request);
  setTimeout(() => deliverRequest(request), delayMs + notificationSystem.deliveryDelayMs);
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationSystem.pendingRequests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationSystem.pendingRequests.values()];
}

export async function setNotificationChannelAsync(channelId, channel) {
  notificationSystem.channels.set(channelId, channel);
}

export async function getPermissionsAsync() {
  return notificationSystem.permission;
}

export async function getExactAlarmPermissionsAsync() {
  return { granted: notificationSystem.hasExactAlarms };
}

export function setNotificationHandler(handler) {
  notificationSystem.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationSystem.responseListener = listener;
  return { remove: () => (notificationSystem.responseListener = undefined) };
}

export const dismissNotificationAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
