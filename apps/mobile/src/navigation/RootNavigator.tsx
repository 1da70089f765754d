import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useThemeColor } from '@trisplit/ui';
import { useMemo } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const RESUMED_SESSION_STATE = { routes: [{ name: 'Tabs' }, { name: 'Session' }] };

// No screen is presented as a native modal, which on iOS would cover sheets, dialogs and toasts.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

export function RootNavigator() {
  const { store } = useAppContext();
  const background = useThemeColor('background');
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer
      theme={theme}
      initialState={store.getState().activeSession ? RESUMED_SESSION_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Session" component={SessionScreen} options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
