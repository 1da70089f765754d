import { getRestTimer } from '@/domain/restTimer';
import type { AppContext } from '../AppContext';

/**
 * Calls `onRestEnd` when the rest deadline passes with the app in the foreground. A deadline that
 * passed in the background is not reported. Returns the stop function.
 */
export function watchRestDeadline(
  { store, services }: AppContext,
  onRestEnd: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let scheduledEndsAtMs: number | undefined;

  function scheduleTimeout() {
    const endsAtMs = services.appLifecycle.isInForeground()
      ? getRestTimer(store.getState().activeSession)?.endsAtMs
      : undefined;
    if (endsAtMs === scheduledEndsAtMs) return;
    scheduledEndsAtMs = endsAtMs;
    clearTimeout(timeoutId);
    if (endsAtMs === undefined) return;

    const remainingMs = endsAtMs - services.getCurrentTime().getTime();
    if (remainingMs > 0) timeoutId = setTimeout(onRestEnd, remainingMs);
  }

  scheduleTimeout();
  const unsubscribeFromStore = store.subscribe(scheduleTimeout);
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe(scheduleTimeout);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
