import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable, type PressableProps } from '../controls/Pressable';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { Separator } from '../display/Separator';
import { Text } from '../display/Text';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-2.5';

/** Stacks its rows with a separator between each pair. */
export function List({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card className="py-0.5">
      <List>{children}</List>
    </Card>
  );
}

export type ListRowProps = Omit<PressableProps, 'children' | 'className'> & {
  title: string;
  caption?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
};

export function ListRow({
  title,
  caption,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
      {leading}
      <View className="flex-1">
        <Text variant="label" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!props.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable className={ROW_CLASSES} {...props}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Pressable>
  );
}
