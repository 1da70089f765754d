import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Icon } from '../display/Icon';
import { List, ListRow } from '../layout/List';

export type OptionListProps<Value> = {
  options: { value: Value; label: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice, one row per option. */
export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      <List>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              caption={option.caption}
              trailing={
                <View
                  className={twJoin(
                    'size-6 items-center justify-center rounded-full',
                    isSelected ? 'bg-accent' : 'border-2 border-foreground/25',
                  )}
                >
                  {isSelected && (
                    <Icon icon={Check} size={14} color="accent-foreground" strokeWidth={3} />
                  )}
                </View>
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </List>
    </View>
  );
}
