import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { AppState } from '@/stores/createAppStore';
import { useAppContext } from './useAppContext';

/**
 * Subscribes to a value of the store. In a screen without focus, updates wait until it has focus.
 * `selectValue` must return a primitive or an object that the store holds, never a new object.
 */
export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  const { store } = useAppContext();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!navigation) return store.subscribe(onChange);
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && onChange());
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
