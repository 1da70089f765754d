import { Card, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateMarker } from '@/components/DateMarker';
import { getWeekDates } from '@/domain/localDate';
import type { Day, LocalDate, Schedule } from '@/domain/model';
import { planWeek, type ScheduleEntry, type WeekDate } from '@/domain/schedule';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';

type WeekColumnProps = WeekDate & { isToday: boolean };

function WeekColumn({ localDate, days, isCompleted, isToday }: WeekColumnProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dayNames = days.map((day) => t(`training.day.${day}`));
  const firstName = dayNames[0] ?? t('home.week.rest');
  const date = formatDate(localDate, 'long');
  const accessibleName =
    days.length === 0
      ? t('home.week.restDate', { date })
      : t(isCompleted ? 'home.week.completedDate' : 'home.week.plannedDate', {
          date,
          days: dayNames.join(', '),
        });

  return (
    <View
      accessible
      role="listitem"
      aria-label={accessibleName}
      className="flex-1 items-center gap-0.5"
    >
      <Text variant="small" color={isToday ? 'foreground' : 'muted'}>
        {formatDate(localDate, 'weekdayInitial')}
      </Text>
      <DateMarker date={localDate} days={days} isPlanned={!isCompleted} hasRing={isToday} />
      <Text variant="small" color={isToday ? 'foreground' : 'muted'} numberOfLines={1}>
        {days.length > 1 ? t('home.week.multiple', { day: firstName }) : firstName}
      </Text>
    </View>
  );
}

type WeekCardProps = {
  schedule: Schedule;
  recentSessions: ScheduleEntry[];
  activeDay: Day | undefined;
  today: LocalDate;
};

export function WeekCard(props: WeekCardProps) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const weekDates = getWeekDates(props.today, services.region.firstWeekday);
  return (
    <Card
      collapsable={false}
      role="list"
      aria-label={t('home.week.title')}
      className="flex-row px-2 py-2.5"
    >
      {planWeek({ ...props, weekDates }).map((weekDate) => (
        <WeekColumn
          key={weekDate.localDate}
          {...weekDate}
          isToday={weekDate.localDate === props.today}
        />
      ))}
    </Card>
  );
}
