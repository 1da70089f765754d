import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Button, IconButton } from '../controls/Button';
import { Icon } from './Icon';
import { Text } from './Text';

type BannerAction = { label: string; onPress: () => void };

type BannerProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
  action?: BannerAction;
  /** Adds a close button, whose accessible name is `label`. */
  dismissAction?: BannerAction;
};

/** An inline notice, on a card or on the screen background. */
export function Banner({
  icon,
  title,
  message,
  isError = false,
  action,
  dismissAction,
}: BannerProps) {
  return (
    <View
      className={twJoin(
        'flex-row gap-2.5 rounded-chip border p-3',
        isError ? 'border-danger/20 bg-danger-soft' : 'border-accent/20 bg-accent-soft',
      )}
    >
      <Icon icon={icon} color={isError ? 'danger' : 'accent-text'} />
      <View className="flex-1 gap-2.5">
        <View accessible role={isError ? 'alert' : undefined} className="gap-0.5">
          <Text variant="control">{title}</Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </View>
        {action && <Button variant="solid" size="medium" className="self-start" {...action} />}
      </View>
      {dismissAction && (
        <IconButton
          icon={X}
          variant="ghost"
          className="-m-3"
          aria-label={dismissAction.label}
          onPress={dismissAction.onPress}
        />
      )}
    </View>
  );
}
