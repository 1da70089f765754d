import { getLocalDate, getNextMidnight } from '@/domain/localDate';
import type { AppContext } from './AppContext';

/** Refreshes `today` at midnight and on each lifecycle transition. Returns the stop function. */
export function watchCurrentDate({ store, services }: AppContext): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function refreshDate() {
    const now = services.getCurrentTime();
    store.setState({ today: getLocalDate(now) });
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshDate, getNextMidnight(now).getTime() - now.getTime());
  }

  refreshDate();
  const unsubscribe = services.appLifecycle.subscribe(refreshDate);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
