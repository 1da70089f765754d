import { ActivityIndicator, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useThemeColor } from '../theme/colors';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type BusyStateProps = {
  title: string;
  /** The completed share in [0, 1]; undefined when it is unknown. */
  fraction?: number;
  className?: string;
};

/** A loading state. Its spinner is native, so it keeps turning while a transaction blocks JavaScript. */
export function BusyState({ title, fraction, className }: BusyStateProps) {
  const color = useThemeColor('accent-text');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction === undefined ? undefined : Math.round(fraction * 100)}
      className={twMerge('items-center gap-4 px-4 py-6', className)}
    >
      <ActivityIndicator aria-hidden size="large" color={color} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {fraction !== undefined && <ProgressBar fraction={fraction} className="w-48" />}
    </View>
  );
}
