import type { PropsWithChildren } from 'react';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePressAnimation } from './usePressAnimation';

const LONG_PRESS_DELAY_MS = 400;

type LongPressableProps = PropsWithChildren<{
  'aria-label': string;
  /** The name under which screen readers offer `onLongPress`. */
  longPressLabel: string;
  className?: string;
  onPress: () => void;
  onLongPress: () => void;
}>;

/** A button with a second action on long press. */
export function LongPressable({
  longPressLabel,
  className,
  children,
  ...props
}: LongPressableProps) {
  const { animatedStyle, pressHandlers } = usePressAnimation(false);
  return (
    <GesturePressable
      accessibilityRole="button"
      accessibilityLabel={props['aria-label']}
      accessibilityActions={[{ name: 'activate' }, { name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'longpress' ? props.onLongPress() : props.onPress()
      }
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      {...pressHandlers}
    >
      <Animated.View className={className} style={animatedStyle}>
        {children}
      </Animated.View>
    </GesturePressable>
  );
}
