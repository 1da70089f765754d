import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Text } from '../display/Text';
import { useThemeColor } from '../theme/colors';

export type TextFieldProps = Omit<TextInputProps, 'className' | 'style'> & {
  /** The visible label and the accessible name. */
  label: string;
  errorMessage?: string;
  /** Shown below the field while there is no `errorMessage`. */
  hint?: string;
  /** Shown inside the field after the text, such as a unit. */
  suffix?: string;
  isLarge?: boolean;
  /** Controls beside the field. */
  accessory?: ReactNode;
};

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-foreground' : 'border-transparent';
}

/** A labelled input for a card or a sheet. */
export function TextField({
  label,
  errorMessage,
  hint,
  suffix,
  isLarge = false,
  accessory,
  autoFocus = false,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const placeholderColor = useThemeColor('muted');
  const cursorColor = useThemeColor('accent');
  const hasError = errorMessage !== undefined;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  // iOS applies `selectTextOnFocus` for the focus command, but not for `autoFocus`.
  const needsFocusCommand = Platform.OS === 'ios' && autoFocus && props.selectTextOnFocus;

  useEffect(() => {
    if (needsFocusCommand) inputRef.current?.focus();
  }, [needsFocusCommand]);

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="section" color="muted" className="px-1">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <View
          className={twJoin(
            'flex-1 flex-row items-center rounded-chip border-2 bg-surface-tertiary',
            getBorderClass(hasError, isFocused),
          )}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            autoFocus={autoFocus && !needsFocusCommand}
            maxFontSizeMultiplier={1.6}
            placeholderTextColor={placeholderColor}
            cursorColor={cursorColor}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            className={twJoin(
              'min-w-0 flex-1 px-3.5 text-foreground outline-0',
              isLarge ? 'py-2 font-extrabold text-[26px]' : 'py-3 font-medium text-[16px]',
              props.multiline ? 'max-h-44 min-h-28' : 'min-h-12',
            )}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          {suffix !== undefined && (
            <Text variant="label" color="muted" className="pr-3.5">
              {suffix}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {(hasError || hint !== undefined) && (
        <Text
          role={hasError ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={hasError ? 'danger' : 'muted'}
          className="px-1"
        >
          {errorMessage ?? hint}
        </Text>
      )}
    </View>
  );
}
