import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../display/Text';

type SectionProps = PropsWithChildren<{ title: string }>;

/** A group of cards under an uppercase label. */
export function Section({ title, children }: SectionProps) {
  return (
    <View className="gap-2.5 pt-2">
      <Text role="heading" variant="section" color="muted" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
