import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ScopedTheme } from 'uniwind';
import { Pressable, type PressableProps } from '../controls/Pressable';

// The padding is 15 because the border adds 1. Tailwind's shadow classes would add four transparent
// shadows, which a phone draws.
const CARD_CLASSES =
  'rounded-card border border-border bg-surface p-[15px] [box-shadow:var(--surface-shadow)]';

export function Card({ className, ...props }: ViewProps) {
  return <View className={twMerge(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps) {
  return <Pressable className={twMerge(CARD_CLASSES, className)} {...props} />;
}

/** The charcoal card for a screen's main content. Its children use the dark theme. */
export function InverseCard({ className, children, ...props }: ViewProps) {
  return (
    <View
      className={twMerge(
        'rounded-inverse-card border border-white/5 bg-surface-inverse p-5 [box-shadow:var(--overlay-shadow)]',
        className,
      )}
      {...props}
    >
      <ScopedTheme theme="dark">{children}</ScopedTheme>
    </View>
  );
}
