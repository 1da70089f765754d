import './global.css';
import { ThemeProvider, useAreFontsReady } from '@trisplit/ui';
import { LogBox } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppEffects } from '@/components/AppEffects';
import { AppContextProvider } from '@/hooks/useAppContext';
import { i18n } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LaunchErrorScreen } from '@/screens/launch/LaunchErrorScreen';
import { useLaunch } from '@/screens/launch/useLaunch';
import type { Services } from '@/services/Services';

// @gorhom/bottom-sheet 5.2 passes dependency arrays that Reanimated 4.7 ignores on native.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  const areFontsReady = useAreFontsReady();
  const { launchState, retryLaunch } = useLaunch(services);
  if (!areFontsReady || launchState.status === 'pending') return null;

  const closeLabel = i18n.t('common.close');
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {launchState.status === 'failed' ? (
          <LaunchErrorScreen error={launchState.error} onRetry={retryLaunch} />
        ) : (
          <AppContextProvider value={launchState.context}>
            <ThemeProvider closeLabel={closeLabel}>
              <AppEffects />
              <RootNavigator />
            </ThemeProvider>
          </AppContextProvider>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
