import type { AppLifecycle } from '@/services/Services';

export function createFakeAppLifecycle() {
  const listeners = new Set<(isInForeground: boolean) => void>();
  let isInForeground = true;

  const appLifecycle: AppLifecycle = {
    isInForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function setIsInForeground(value: boolean) {
    isInForeground = value;
    for (const listener of [...listeners]) listener(value);
  }

  return { ...appLifecycle, setIsInForeground };
}
