import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '@/domain/model';

export type TabParamList = {
  Home: undefined;
  Journal: undefined;
  Charts: undefined;
  Program: { day: Day } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Session: undefined;
  Summary: { sessionId: string };
  SessionDetail: { sessionId: string };
  /** A catalog entry without slot controls, a program slot, or an exercise of the active session. */
  ExerciseDetail: { source: 'catalog' | 'slot' | 'session'; id: string };
  /** Open it with `useExercisePicker`. */
  ExercisePicker: undefined;
  /** Edits a custom exercise, or creates one for the open picker. */
  ExerciseForm: { exerciseId: string } | { initialName: string };
  Backup: undefined;
  Import: undefined;
  About: undefined;
  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
