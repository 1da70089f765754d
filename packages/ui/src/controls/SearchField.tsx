import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { Icon } from '../display/Icon';
import { useThemeColor } from '../theme/colors';
import { IconButton } from './Button';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  /** The accessible name of the button that clears the text. */
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** A search input for the screen background. */
export function SearchField({ label, clearLabel, value, onChangeText }: SearchFieldProps) {
  const placeholderColor = useThemeColor('muted');
  const cursorColor = useThemeColor('accent');
  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface pr-0.5 pl-4">
      <Icon icon={Search} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={placeholderColor}
        cursorColor={cursorColor}
        className="min-h-12 min-w-0 flex-1 px-2.5 font-medium text-[16px] text-foreground outline-0"
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="ghost"
          aria-label={clearLabel}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
