import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

/** Space kept between a focused field and the keyboard, for its message and the button below it. */
const KEYBOARD_CLEARANCE = 120;
const MIN_BOTTOM_INSET = 12;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

/** Returns the padding that keeps content clear of the home indicator and the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** The root of every screen. Applies the background and the top and side insets. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

type ScreenContentProps = PropsWithChildren<{
  /** Set it when neither the tab bar nor a `ScreenFooter` is below the content. */
  hasBottomInset?: boolean;
  className?: string;
}>;

/** The scrolling column of cards, with the gutter and the card gap. It avoids the keyboard. */
export function ScreenContent({ hasBottomInset = false, className, children }: ScreenContentProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={SCROLL_CONTENT_STYLE}
    >
      <View className={twMerge('grow gap-2.5 px-5 pt-1 pb-5', className)}>{children}</View>
      {hasBottomInset && <View style={{ height: bottomInset }} />}
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main button below its content. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return (
    <View className="gap-2 px-5 pt-2.5" style={{ paddingBottom: useBottomInset() }}>
      {children}
    </View>
  );
}
