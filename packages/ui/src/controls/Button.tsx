import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useThemeColor } from '../theme/colors';
import { Pressable, type PressableProps } from './Pressable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'accent-foreground' },
  solid: { className: 'bg-foreground', color: 'surface' },
  /** On a card, a sheet or a dialog. */
  secondary: { className: 'bg-surface-secondary', color: 'foreground' },
  /** On the screen background. */
  surface: { className: 'bg-surface', color: 'foreground' },
  /** On an inverse card. */
  translucent: { className: 'bg-foreground/12', color: 'foreground' },
  soft: { className: 'bg-accent-soft', color: 'accent-text' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
  ghost: { className: '', color: 'muted' },
} as const;

const SIZES = {
  large: { className: 'min-h-[52px] gap-2 px-5', textVariant: 'heading', iconSize: 20 },
  medium: { className: 'min-h-11 min-w-11 gap-1.5 px-4', textVariant: 'control', iconSize: 17 },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = Omit<PressableProps, 'children'> & {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const { color } = VARIANTS[variant];
  const spinnerColor = useThemeColor(color);
  return (
    <Pressable
      aria-busy={isBusy}
      className={twMerge(
        'flex-row items-center justify-center rounded-full py-1.5',
        SIZES[size].className,
        VARIANTS[variant].className,
        className,
      )}
      onPress={isBusy ? undefined : onPress}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={SIZES[size].iconSize} color={color} strokeWidth={2.25} />
      )}
      <Text variant={SIZES[size].textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = Omit<PressableProps, 'children'> & {
  icon: LucideIcon;
  'aria-label': string;
  variant?: ButtonVariant;
};

export function IconButton({ icon, variant = 'secondary', className, ...props }: IconButtonProps) {
  return (
    <Pressable
      className={twMerge(
        'size-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
