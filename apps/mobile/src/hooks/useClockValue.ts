import { useMemo, useSyncExternalStore } from 'react';
import type { Services } from '@/services/Services';
import { useAppContext } from './useAppContext';

const TICK_INTERVAL_MS = 1000;

/** The time changes only on a tick, because React requires a stable snapshot between changes. */
function createClock({ appLifecycle, getCurrentTime }: Services, referenceTimeMs: number) {
  let tickTime = getCurrentTime();

  function subscribe(onChange: () => void) {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function handleTick() {
      tickTime = getCurrentTime();
      onChange();
      const offsetMs = (referenceTimeMs - tickTime.getTime()) % TICK_INTERVAL_MS;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(handleTick, offsetMs > 0 ? offsetMs : offsetMs + TICK_INTERVAL_MS);
    }

    handleTick();
    const unsubscribe = appLifecycle.subscribe(handleTick);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }

  return { subscribe, getTickTime: () => tickTime };
}

/**
 * Returns `selectValue(now)`, evaluated at each whole second before or after `referenceTimeMs`.
 * The component re-renders only when the value changes.
 */
export function useClockValue<Value extends number | boolean>(
  referenceTimeMs: number,
  selectValue: (now: Date) => Value,
): Value {
  const { services } = useAppContext();
  const clock = useMemo(() => createClock(services, referenceTimeMs), [services, referenceTimeMs]);
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getTickTime()));
}
