import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '../theme/motion';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

/** Returns the style that shrinks and dims a pressed control, and the handlers that drive it. */
export function usePressAnimation(isDisabled: boolean) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDisabled
      ? DISABLED_OPACITY
      : interpolate(progress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));
  const pressHandlers = {
    onPressIn: () => progress.set(withTiming(1, { duration: DURATION_MS.short })),
    onPressOut: () => progress.set(withTiming(0, { duration: DURATION_MS.short })),
  };
  return { animatedStyle, pressHandlers };
}
