import { Pressable, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { DAY_COLORS } from '@/components/dayColors';
import { DAYS, type Day } from '@/domain/model';

type DayPillsProps = { day: Day; onChange: (day: Day) => void };

/** A choice of day in the colours of the days' charts, which sets it apart from the tabs above it. */
export function DayPills({ day: selectedDay, onChange }: DayPillsProps) {
  const { t } = useTranslation();
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={t('training.dayLabel')}
      className="flex-row gap-2"
    >
      {DAYS.map((day) => {
        const isSelected = day === selectedDay;
        const { text, textOnFill, fillClass } = DAY_COLORS[day];
        return (
          <Pressable
            key={day}
            role="radio"
            aria-checked={isSelected}
            className={twJoin(
              'min-h-11 flex-1 items-center justify-center rounded-full',
              isSelected ? fillClass : 'bg-surface',
            )}
            onPress={() => onChange(day)}
          >
            <Text variant="control" color={isSelected ? textOnFill : text}>
              {t(`training.day.${day}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
