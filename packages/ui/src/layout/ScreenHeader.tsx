import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/Text';

export type ScreenHeaderProps = PropsWithChildren<{
  title: string;
  caption?: ReactNode;
  /** The back button of a pushed screen. Without it the title is large. */
  leading?: ReactNode;
}>;

/** A screen's title and caption. `children` are the actions at its trailing edge. */
export function ScreenHeader({ title, caption, leading, children }: ScreenHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 px-5 pt-2 pb-2.5">
      {leading && <View className="pr-1">{leading}</View>}
      <View className="flex-1">
        <Text role="heading" variant={leading ? 'cardTitle' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
