import { shallow } from 'zustand/vanilla/shallow';
import { getRestTimer } from '@/domain/restTimer';
import type { AlertPermissionName } from '@/services/RestNotifier';
import type { AppState } from '@/stores/createAppStore';
import type { AppContext } from '../AppContext';
import { changeSettings } from '../changeSettings';

/** Returns the first permission that the rest notification needs and is known not to have. */
export function findMissingPermission({ alertPermissions }: AppState): AlertPermissionName | null {
  if (!alertPermissions) return null;
  if (alertPermissions.notifications !== 'granted') return 'notifications';
  return alertPermissions.exactAlarms === 'denied' ? 'exactAlarms' : null;
}

async function refreshAlertPermissions({ store, services }: AppContext): Promise<void> {
  const alertPermissions = await services.restNotifier.getPermissions();
  if (!shallow(alertPermissions, store.getState().alertPermissions)) {
    store.setState({ alertPermissions });
  }
}

/** Reads the permissions now and on each return to the foreground. Returns the stop function. */
export function watchAlertPermissions(context: AppContext): () => void {
  const { appLifecycle, logError } = context.services;
  refreshAlertPermissions(context).catch(logError);
  return appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) refreshAlertPermissions(context).catch(logError);
  });
}

function canPromptForNotifications({ store }: AppContext): boolean {
  return store.getState().alertPermissions?.notifications === 'requestable';
}

/** Shows the system's notification prompt, unless the permission is granted or blocked. */
export async function promptForNotifications(context: AppContext): Promise<void> {
  if (!canPromptForNotifications(context)) return;
  await context.services.restNotifier.requestNotificationPermission();
  await refreshAlertPermissions(context);
}

export function openSystemSettings({ services }: AppContext): Promise<void> {
  return services.restNotifier.openSystemSettings();
}

/** Shows the notification prompt when the system allows it, and the system settings otherwise. */
export function changeNotificationPermission(context: AppContext): Promise<void> {
  return canPromptForNotifications(context)
    ? promptForNotifications(context)
    : openSystemSettings(context);
}

export async function requestExactAlarms(context: AppContext): Promise<void> {
  await context.services.restNotifier.requestExactAlarmPermission();
  await refreshAlertPermissions(context);
}

/** Returns whether a rest has started that lacks a permission, and no earlier rest asked for it. */
export function isFirstRestPromptDue(state: AppState): boolean {
  return (
    !state.settings.hasRequestedAlertPermissions &&
    getRestTimer(state.activeSession) !== null &&
    findMissingPermission(state) !== null
  );
}

/** Shows the notification prompt, and records that later rests must not repeat it. */
export async function showFirstRestPrompt(context: AppContext): Promise<void> {
  await promptForNotifications(context);
  changeSettings(context, { hasRequestedAlertPermissions: true });
}
