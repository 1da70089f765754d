import { useCallback, useSyncExternalStore } from 'react';
import { useAppContext } from './useAppContext';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns `selectValue(now)`, evaluated at each whole second before or after `referenceTimeMs`.
 * The component re-renders only when the value changes.
 */
export function useClockValue<Value extends number | boolean>(
  referenceTimeMs: number,
  selectValue: (now: Date) => Value,
): Value {
  const { services } = useAppContext();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function handleTick() {
        onChange();
        const offsetMs = (referenceTimeMs - services.getCurrentTime().getTime()) % TICK_INTERVAL_MS;
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleTick, offsetMs > 0 ? offsetMs : offsetMs + TICK_INTERVAL_MS);
      }

      handleTick();
      const unsubscribe = services.appLifecycle.subscribe(handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [services, referenceTimeMs],
  );

  return useSyncExternalStore(subscribe, () => selectValue(services.getCurrentTime()));
}
