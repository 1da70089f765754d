import './global.css';
import '@/i18n/i18n';
import { ThemeProvider, useAreFontsReady } from '@trisplit/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LogBox } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppEffects } from '@/components/AppEffects';
import { AppContextProvider } from '@/hooks/useAppContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/launch/ErrorBoundary';
import { LaunchErrorScreen } from '@/screens/launch/LaunchErrorScreen';
import { useLaunch } from '@/screens/launch/useLaunch';
import type { Services } from '@/services/Services';

// @gorhom/bottom-sheet 5.2 passes dependency arrays that Reanimated 4.7 ignores on native.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

type AppProps = { services: Services };

function AppContent({ services }: AppProps) {
  const { t } = useTranslation();
  const areFontsReady = useAreFontsReady();
  const { launchState, retryLaunch } = useLaunch(services);
  const isReady = areFontsReady && launchState.status !== 'pending';

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if (launchState.status === 'failed')
    return <LaunchErrorScreen error={launchState.error} onRetry={retryLaunch} />;
  return (
    <AppContextProvider value={launchState.context}>
      <ThemeProvider closeLabel={t('common.close')}>
        <AppEffects />
        <RootNavigator />
      </ThemeProvider>
    </AppContextProvider>
  );
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ErrorBoundary services={services}>
          <AppContent services={services} />
        </ErrorBoundary>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
