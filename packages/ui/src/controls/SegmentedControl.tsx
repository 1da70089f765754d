import { View } from 'react-native';
import { twJoin, twMerge } from 'tailwind-merge';
import { Text } from '../display/Text';
import { Pressable } from './Pressable';

type SegmentedControlProps<Value> = {
  'aria-label': string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below the control; `radio` sets a value. */
  optionRole?: 'radio' | 'tab';
  className?: string;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  optionRole = 'radio',
  className,
  ...props
}: SegmentedControlProps<Value>) {
  const isTabList = optionRole === 'tab';
  return (
    <View
      collapsable={false}
      role={isTabList ? 'tablist' : 'radiogroup'}
      className={twMerge('flex-row rounded-full bg-surface-secondary px-[3px]', className)}
      {...props}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            className="min-h-11 min-w-11 flex-1 py-[3px]"
            onPress={() => !isSelected && onChange(option.value)}
          >
            <View
              className={twJoin(
                'grow items-center justify-center rounded-full px-1 py-1',
                isSelected && 'bg-foreground',
              )}
            >
              <Text
                variant="control"
                color={isSelected ? 'surface' : 'muted'}
                className="text-center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
