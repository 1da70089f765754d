import { Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { CalendarEntry } from '@/data/sessionsByDate';
import { DAYS } from '@/domain/model';
import { DAY_COLORS } from '../dayColors';

type DayLegendProps = { entries: CalendarEntry[] };

/** The colour of each day, with its session count in `entries`. */
export function DayLegend({ entries }: DayLegendProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 py-2">
      {DAYS.map((day) => {
        const dayName = t(`training.day.${day}`);
        const count = entries.filter((entry) => entry.day === day).length;
        return (
          <View
            key={day}
            accessible
            aria-label={`${dayName}: ${t('training.workoutCount', { count })}`}
            className="flex-row items-center gap-1.5"
          >
            <View className={twJoin('size-2.5 rounded-full', DAY_COLORS[day].fillClass)} />
            <Text variant="caption" color="muted">{`${dayName} ${count}`}</Text>
          </View>
        );
      })}
    </View>
  );
}
