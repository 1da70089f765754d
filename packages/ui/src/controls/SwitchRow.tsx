import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';
import { ListRow, type ListRowProps } from '../layout/List';
import { DURATION_MS } from '../theme/motion';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'caption' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A list row that is one switch: a press anywhere on it toggles the value. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.short }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={twJoin(
            'w-[50px] rounded-full p-[3px]',
            isOn ? 'bg-accent' : 'bg-foreground/25',
          )}
        >
          <Animated.View className="size-6 rounded-full bg-accent-foreground" style={thumbStyle} />
        </View>
      }
      {...props}
    />
  );
}
