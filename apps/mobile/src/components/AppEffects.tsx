import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StatusBar } from 'react-native';
import { Uniwind, useUniwind } from 'uniwind';
import { watchRestDeadline } from '@/application/rest/watchRestDeadline';
import { watchCurrentDate } from '@/application/watchCurrentDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';

/** Runs the effects that do not depend on which screen is open. */
export function AppEffects() {
  const context = useAppContext();
  const colorScheme = useAppState((state) => state.settings.colorScheme);
  const { theme } = useUniwind();
  const { t } = useTranslation();

  useLayoutEffect(() => Uniwind.setTheme(colorScheme), [colorScheme]);

  useEffect(() => watchCurrentDate(context), [context]);

  useEffect(
    () =>
      watchRestDeadline(context, () => {
        if (context.store.getState().settings.vibrate) context.services.haptics.playRestAlert();
        AccessibilityInfo.announceForAccessibility(t('rest.over'));
      }),
    [context, t],
  );

  return <StatusBar barStyle={theme === 'dark' ? 'light-content' : 'dark-content'} />;
}
