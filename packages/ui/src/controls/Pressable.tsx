import type { PropsWithChildren } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { usePressAnimation } from './usePressAnimation';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export type PressableProps = PropsWithChildren<
  Omit<NativePressableProps, 'children' | 'style' | 'onPressIn' | 'onPressOut'>
>;

/** The base of every control: the role `button` by default, with press feedback. */
export function Pressable(props: PressableProps) {
  const { animatedStyle, pressHandlers } = usePressAnimation(props.disabled ?? false);
  return <AnimatedPressable role="button" {...props} {...pressHandlers} style={animatedStyle} />;
}
