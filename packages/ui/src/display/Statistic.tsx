import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Text } from './Text';

type StatisticProps = { value: string; unit?: string; caption?: string; isEndAligned?: boolean };

export function Statistic({ value, unit, caption, isEndAligned = false }: StatisticProps) {
  return (
    <View accessible className={twJoin(isEndAligned && 'items-end')}>
      <Text variant="statistic">
        {value}
        {unit !== undefined && (
          <Text
            variant="captionStrong"
            color="muted"
            className="tracking-normal"
          >{` ${unit}`}</Text>
        )}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
