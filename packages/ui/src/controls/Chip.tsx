import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Pressable, type PressableProps } from './Pressable';

type ChipProps = Pick<PressableProps, 'aria-label' | 'onPress'> & {
  label: string;
  isSelected: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  trailingIcon?: LucideIcon;
};

/** A selectable pill. Its touch area includes the gap between rows, so wrap it with `gap-x-2` only. */
export function Chip({ label, isSelected, role = 'checkbox', trailingIcon, ...props }: ChipProps) {
  const color = isSelected ? 'surface' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="py-1"
      {...props}
    >
      <View
        className={twJoin(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5',
          isSelected ? 'bg-foreground' : 'bg-surface-secondary',
        )}
      >
        <Text variant="control" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
