import { getRestTimer } from '@/domain/restTimer';
import type { AppState } from '@/stores/createAppStore';
import type { AppContext } from '../AppContext';
import { findMissingPermission } from './alertPermissions';

/** Returns the deadline of the active session's rest, unless that rest has had its alert. */
export function getUnalertedDeadlineMs(state: AppState): number | undefined {
  const deadlineMs = getRestTimer(state.activeSession)?.endsAtMs;
  return deadlineMs === state.alertedDeadlineMs ? undefined : deadlineMs;
}

/**
 * Calls `playInAppAlert` once for each rest whose end is not signalled by the notification, and
 * suppresses the notification of that rest. Returns the stop function.
 */
export function watchRestDeadline(
  { store, services }: AppContext,
  playInAppAlert: () => void,
): () => void {
  const { appLifecycle, restNotifier } = services;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let watchedDeadlineMs: number | undefined;

  const getDeadlineMs = () => getUnalertedDeadlineMs(store.getState());
  const getRemainingMs = (deadlineMs: number) => deadlineMs - services.getCurrentTime().getTime();

  /** `syncRestNotification` reacts to this by removing the notification. */
  function markAlerted(deadlineMs: number) {
    store.setState({ alertedDeadlineMs: deadlineMs });
  }

  function playAlertOnce(deadlineMs: number) {
    if (deadlineMs !== getDeadlineMs()) return;
    markAlerted(deadlineMs);
    playInAppAlert();
  }

  /** Handles a deadline that passed in the background, where the notification may be late or off. */
  async function handleElapsedDeadline(deadlineMs: number) {
    const areNotificationsOff = findMissingPermission(store.getState()) === 'notifications';
    if (areNotificationsOff || (await restNotifier.isNotificationPending())) {
      playAlertOnce(deadlineMs);
    } else {
      markAlerted(deadlineMs);
    }
  }

  function scheduleTimeout() {
    const deadlineMs = appLifecycle.isInForeground() ? getDeadlineMs() : undefined;
    if (deadlineMs === watchedDeadlineMs) return;
    watchedDeadlineMs = deadlineMs;
    clearTimeout(timeoutId);
    if (deadlineMs === undefined) return;

    const remainingMs = getRemainingMs(deadlineMs);
    if (remainingMs > 0) timeoutId = setTimeout(() => playAlertOnce(deadlineMs), remainingMs);
    else handleElapsedDeadline(deadlineMs).catch(services.logError);
  }

  /** Returns whether the notification that the system delivered to the app is shown. */
  function handleDelivery(): boolean {
    const deadlineMs = getDeadlineMs();
    if (deadlineMs === undefined) return false;
    // Android still delivers to the app for a moment after it has left the foreground.
    if (!appLifecycle.isInForeground()) return true;
    if (getRemainingMs(deadlineMs) <= 0) playAlertOnce(deadlineMs);
    return false;
  }

  // A rest that ended before this launch was signalled by the previous process or its notification.
  const launchDeadlineMs = getDeadlineMs();
  if (launchDeadlineMs !== undefined && getRemainingMs(launchDeadlineMs) <= 0) {
    markAlerted(launchDeadlineMs);
  }

  scheduleTimeout();
  const unsubscribeFromStore = store.subscribe(scheduleTimeout);
  const unsubscribeFromLifecycle = appLifecycle.subscribe(scheduleTimeout);
  const removeDeliveryHandler = restNotifier.setDeliveryHandler(handleDelivery);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    removeDeliveryHandler();
  };
}
