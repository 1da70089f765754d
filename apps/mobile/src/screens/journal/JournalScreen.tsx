import { Button, Card, Screen, ScreenContent, ScreenHeader } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { SessionCalendar } from '@/components/calendar/SessionCalendar';
import { findLatestSessionDate } from '@/data/sessionsByDate';
import { getMonthStart, getYearStart } from '@/domain/localDate';
import type { Session } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { DateSection } from './components/DateSection';
import { EmptyJournalCard } from './components/EmptyJournalCard';
import { NoSessionCard } from './components/NoSessionCard';
import { useJournalSelection } from './useJournalSelection';

export function JournalScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useAppState((state) => state.today);
  const latestDate = useQuery(findLatestSessionDate);
  const { monthStart, entries, selectedDate, selectMonth, selectDate, selectSession } =
    useJournalSelection();
  const isCurrentYear = getYearStart(monthStart) === getYearStart(today);

  function openSession(session: Session) {
    selectSession(session);
    navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  const noSessionCard = latestDate !== undefined && (
    <NoSessionCard
      title={t(selectedDate ? 'journal.empty.dateTitle' : 'journal.empty.monthTitle')}
      latestDate={latestDate}
      onShowLatest={() => selectDate(latestDate)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Journal')}
        caption={t('journal.caption', {
          count: entries.length,
          month: formatDate(monthStart, isCurrentYear ? 'month' : 'monthYear'),
        })}
      >
        {monthStart !== getMonthStart(today) && (
          <Button
            label={t('journal.today')}
            variant="surface"
            size="medium"
            onPress={() => selectDate(today)}
          />
        )}
      </ScreenHeader>
      <ScreenContent>
        {!latestDate && <EmptyJournalCard />}
        <Card className="p-2">
          <SessionCalendar
            monthStart={monthStart}
            entries={entries}
            selectedDate={selectedDate}
            onSelectMonth={selectMonth}
            onSelectDate={selectDate}
          />
        </Card>
        {latestDate && selectedDate ? (
          <DateSection
            date={selectedDate}
            emptyContent={noSessionCard}
            onOpenSession={openSession}
          />
        ) : (
          noSessionCard
        )}
      </ScreenContent>
    </Screen>
  );
}
