import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';
import type { Haptics } from '@/services/Services';
import { logError } from './logError';

/** Alternating pause and vibration durations. */
export const REST_VIBRATION_PATTERN_MS = [0, 400, 200, 400];

export const haptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logError);
  },
  playRestAlert() {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
    Vibration.vibrate(REST_VIBRATION_PATTERN_MS);
  },
};
