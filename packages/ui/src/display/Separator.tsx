import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

type SeparatorProps = { className?: string };

export function Separator({ className }: SeparatorProps) {
  return <View className={twMerge('h-px bg-foreground/10', className)} />;
}
