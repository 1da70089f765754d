import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  accent: { className: 'bg-accent-soft', color: 'accent-text' },
  neutral: { className: 'bg-surface-tertiary', color: 'foreground' },
} as const;

type BadgeProps = {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  className?: string;
};

export function Badge({ label, icon, variant = 'accent', className }: BadgeProps) {
  const { color } = VARIANTS[variant];
  return (
    <View
      className={twMerge(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        VARIANTS[variant].className,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
