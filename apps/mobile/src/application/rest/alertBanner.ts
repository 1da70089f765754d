import type { AlertPermissionName } from '@/services/RestNotifier';
import type { AppState } from '@/stores/createAppStore';
import type { AppContext } from '../AppContext';
import { findMissingPermission } from './alertPermissions';

/** Returns the refused permission that the active session's banner explains, or null for none. */
export function findBannerPermission(state: AppState): AlertPermissionName | null {
  const { activeSession, dismissedAlertBanner, settings } = state;
  if (!activeSession || !settings.hasRequestedAlertPermissions) return null;

  const permissionName = findMissingPermission(state);
  const isDismissed =
    dismissedAlertBanner?.sessionId === activeSession.id &&
    dismissedAlertBanner.permissionName === permissionName;
  return isDismissed ? null : permissionName;
}

/** Hides the banner of `permissionName` for the active session. */
export function dismissAlertBanner(
  { store }: AppContext,
  permissionName: AlertPermissionName,
): void {
  const sessionId = store.getState().activeSession?.id;
  if (sessionId) store.setState({ dismissedAlertBanner: { sessionId, permissionName } });
}
