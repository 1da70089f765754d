import { useRef } from 'react';
import { useAppContext } from '@/hooks/useAppContext';

/** Returns a function that runs `action`, unless it ran one less than `intervalMs` ago. */
export function useThrottle(intervalMs: number): (action: () => void) => void {
  const { services } = useAppContext();
  const lastRunMsRef = useRef(0);
  return function runThrottled(action) {
    const currentMs = services.getCurrentTime().getTime();
    if (Math.abs(currentMs - lastRunMsRef.current) < intervalMs) return;
    lastRunMsRef.current = currentMs;
    action();
  };
}
