import { describeNextSet } from '@/i18n/describeNextSet';
import { getFormatter } from '@/i18n/getFormatter';
import { i18n } from '@/i18n/i18n';
import type { RestNotification } from '@/services/RestNotifier';
import type { Region } from '@/services/Services';
import type { AppState } from '@/stores/createAppStore';
import type { AppContext } from '../AppContext';
import { findMissingPermission } from './alertPermissions';
import { getUnalertedDeadlineMs } from './watchRestDeadline';

function buildRestNotification(state: AppState, region: Region): RestNotification | null {
  const { activeSession, settings } = state;
  const dueAtMs = getUnalertedDeadlineMs(state);
  if (!activeSession || dueAtMs === undefined) return null;
  if (findMissingPermission(state) === 'notifications') return null;
  return {
    title: i18n.t('rest.over'),
    body: describeNextSet(activeSession, getFormatter(region, settings.unit)),
    dueAtMs,
    vibrate: settings.vibrate,
    light: settings.light,
  };
}

/**
 * Keeps the scheduled notification equal to the one that the store's state implies. Returns the
 * stop function, which leaves a pending notification scheduled.
 */
export function syncRestNotification({ store, services }: AppContext): () => void {
  const { restNotifier } = services;
  let updateQueue = Promise.resolve();
  let appliedKey: string | undefined;

  async function replaceNotification(notification: RestNotification) {
    // Past its deadline the notification may have been delivered; scheduling it would repeat it.
    if (notification.dueAtMs <= services.getCurrentTime().getTime()) return;
    try {
      await restNotifier.scheduleNotification(notification);
    } catch (error) {
      // The previous request would fire at an outdated deadline.
      await restNotifier.cancelNotification();
      throw error;
    }
  }

  async function applyLatestState() {
    const state = store.getState();
    const notification = buildRestNotification(state, services.region);
    // An alarm that was scheduled without the exact alarm permission stays inexact until replaced.
    const key = JSON.stringify([notification, findMissingPermission(state)]);
    if (key === appliedKey) return;

    // When a call rejects, the key stays undefined, so that the next update retries.
    appliedKey = undefined;
    await (notification ? replaceNotification(notification) : restNotifier.cancelNotification());
    appliedKey = key;
  }

  /** Serializes the native calls, so that a slow one cannot overwrite a later one. */
  function enqueueUpdate() {
    updateQueue = updateQueue.then(applyLatestState).catch(services.logError);
  }

  enqueueUpdate();
  const unsubscribeFromStore = store.subscribe(enqueueUpdate);
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe(enqueueUpdate);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
