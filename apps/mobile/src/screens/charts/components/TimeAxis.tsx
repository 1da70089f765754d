import { Text } from '@trisplit/ui';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import type { ChartLayout } from '../geometry/chartLayout';

type TimeAxisProps = Pick<ChartLayout, 'ticks'>;

export function TimeAxis({ ticks }: TimeAxisProps) {
  const { formatDate } = useFormatter();
  return (
    <View className="-mt-1 h-5">
      {ticks.map(({ date, dateStyle, x }) => (
        <Text
          key={date}
          variant="small"
          color="muted"
          className="absolute -ml-9 w-18 text-center"
          style={{ left: x }}
          numberOfLines={1}
        >
          {formatDate(date, dateStyle)}
        </Text>
      ))}
    </View>
  );
}
