import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

type ProgressBarProps = {
  /** The filled share of the width, in [0, 1]. */
  fraction: number;
  className?: string;
};

/** A decorative bar. Show its value as text beside it. */
export function ProgressBar({ fraction, className }: ProgressBarProps) {
  return (
    <View
      aria-hidden
      className={twMerge('h-1 overflow-hidden rounded-full bg-foreground/12', className)}
    >
      <View
        className="h-full rounded-full bg-accent-text"
        style={{ width: `${fraction * 100}%` }}
      />
    </View>
  );
}
