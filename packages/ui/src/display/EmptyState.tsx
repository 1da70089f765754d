import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  message: string;
  className?: string;
}>;

/** An empty or error state. `children` are the buttons that resolve it. */
export function EmptyState({ icon, title, message, className, children }: EmptyStateProps) {
  return (
    <View className={twMerge('items-center gap-4 px-4 py-6', className)}>
      <View className="size-16 items-center justify-center rounded-full bg-accent-soft">
        <Icon icon={icon} size={28} color="accent-text" />
      </View>
      <View className="max-w-full gap-1">
        <Text role="heading" variant="subtitle" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
