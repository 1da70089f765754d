import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useThemeColor } from '@trisplit/ui';
import { useMemo } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { ExerciseDetailScreen } from '@/screens/exerciseDetail/ExerciseDetailScreen';
import { ExerciseFormScreen } from '@/screens/exerciseForm/ExerciseFormScreen';
import { ExercisePickerScreen } from '@/screens/exercisePicker/ExercisePickerScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetailScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import { RestAlerts } from './RestAlerts';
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
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={store.getState().activeSession ? RESUMED_SESSION_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Session" component={SessionScreen} options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
        <Stack.Screen
          name="ExercisePicker"
          component={ExercisePickerScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen name="ExerciseForm" component={ExerciseFormScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
      <RestAlerts navigation={navigationRef} />
    </NavigationContainer>
  );
}
