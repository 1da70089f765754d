import { Pressable, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { readCalendarEntries } from '@/data/sessionsByDate';
import { createIndices } from '@/domain/collections';
import { addMonths, MONTHS_PER_YEAR } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';

type MonthButtonProps = {
  monthStart: LocalDate;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function MonthButton({ monthStart, isSelected, isDisabled, onPress }: MonthButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const sessionCount = useQuery(readCalendarEntries, monthStart).length;
  const countText = t('training.workoutCount', { count: sessionCount });
  return (
    <Pressable
      aria-label={`${formatDate(monthStart, 'monthYear')}: ${countText}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      className={twJoin(
        'min-h-14 items-center justify-center rounded-chip px-0.5',
        isSelected ? 'bg-foreground' : 'bg-surface-tertiary',
      )}
      onPress={onPress}
    >
      <Text variant="control" color={isSelected ? 'surface' : 'foreground'}>
        {formatDate(monthStart, 'shortMonth')}
      </Text>
      <Text
        variant="small"
        color={isSelected ? 'surface' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {sessionCount > 0 ? countText : t('common.noValue')}
      </Text>
    </Pressable>
  );
}

type MonthGridProps = {
  yearStart: LocalDate;
  selectedMonthStart: LocalDate;
  /** Later months are disabled. */
  maxDate: LocalDate | undefined;
  onSelectMonth: (monthStart: LocalDate) => void;
};

/** The months of one year, each with its session count. */
export function MonthGrid({
  yearStart,
  selectedMonthStart,
  maxDate,
  onSelectMonth,
}: MonthGridProps) {
  const monthStarts = createIndices(MONTHS_PER_YEAR).map((index) => addMonths(yearStart, index));
  return (
    <View className="flex-row flex-wrap p-1">
      {monthStarts.map((monthStart) => (
        <View key={monthStart} className="w-[33.33%] p-1">
          <MonthButton
            monthStart={monthStart}
            isSelected={monthStart === selectedMonthStart}
            isDisabled={maxDate !== undefined && monthStart > maxDate}
            onPress={() => onSelectMonth(monthStart)}
          />
        </View>
      ))}
    </View>
  );
}
