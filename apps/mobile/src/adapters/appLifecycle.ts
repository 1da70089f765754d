import { AppState } from 'react-native';
import type { AppLifecycle } from '@/services/Services';

// The iOS state "inactive" (app switcher, system prompt) counts as foreground: timers still run.
export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
