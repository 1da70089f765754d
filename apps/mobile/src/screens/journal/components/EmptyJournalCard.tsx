import { Button, Card, EmptyState } from '@trisplit/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function EmptyJournalCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Card>
      <EmptyState
        icon={CalendarDays}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
        className="px-0 pt-1 pb-0"
      >
        <View className="flex-row flex-wrap gap-2 self-stretch">
          <Button
            label={t('journal.empty.start')}
            size="medium"
            className="grow"
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
          <Button
            label={t('journal.empty.import')}
            variant="secondary"
            size="medium"
            className="grow"
            onPress={() => navigation.navigate('Import')}
          />
        </View>
      </EmptyState>
    </Card>
  );
}
