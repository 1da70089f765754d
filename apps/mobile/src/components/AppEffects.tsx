import { useEffect, useLayoutEffect } from 'react';
import { StatusBar } from 'react-native';
import { Uniwind, useUniwind } from 'uniwind';
import { watchAlertPermissions } from '@/application/rest/alertPermissions';
import { syncRestNotification } from '@/application/rest/syncRestNotification';
import { watchCurrentDate } from '@/application/watchCurrentDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useFirstRestPrompts } from '@/hooks/useFirstRestPrompts';

/** Runs the effects that do not depend on which screen is open. */
export function AppEffects() {
  const context = useAppContext();
  const colorScheme = useAppState((state) => state.settings.colorScheme);
  const { theme } = useUniwind();

  useLayoutEffect(() => Uniwind.setTheme(colorScheme), [colorScheme]);

  useEffect(() => watchCurrentDate(context), [context]);

  useEffect(() => watchAlertPermissions(context), [context]);

  useEffect(() => syncRestNotification(context), [context]);

  useFirstRestPrompts();

  return <StatusBar barStyle={theme === 'dark' ? 'light-content' : 'dark-content'} />;
}
