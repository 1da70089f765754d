import { View } from 'react-native';
import { CheckMark } from '../display/CheckMark';
import { List, ListRow } from '../layout/List';

export type OptionListProps<Value> = {
  options: { value: Value; label: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice, one row per option. */
export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <View collapsable={false} role="radiogroup">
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
              trailing={<CheckMark isChecked={isSelected} />}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </List>
    </View>
  );
}
