import { Button, Card, Icon, Text } from '@trisplit/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';

type NoSessionCardProps = { title: string; latestDate: LocalDate; onShowLatest: () => void };

/** The state of a date or a month without a session, compact enough to fit below the calendar. */
export function NoSessionCard({ title, latestDate, onShowLatest }: NoSessionCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useAppState((state) => state.today);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="size-12 items-center justify-center rounded-full bg-accent-soft">
          <Icon icon={CalendarDays} size={22} color="accent-text" />
        </View>
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="muted">
            {t('journal.empty.latest', { date: formatRelativeDate(latestDate, today) })}
          </Text>
        </View>
      </View>
      <Button
        label={t('journal.empty.showLatest')}
        variant="secondary"
        size="medium"
        onPress={onShowLatest}
      />
    </Card>
  );
}
