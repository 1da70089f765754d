import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '../theme/motion';

type FadeInProps = ViewProps & {
  /** Vertical offset in points from which the content moves to its position. */
  offsetY?: number;
};

/** Fades its children in when it mounts. */
export function FadeIn({ offsetY = 0, style, ...props }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS.medium })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
