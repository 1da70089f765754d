import { Screen, ScreenContent, ScreenHeader } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { readRecentSessions } from '@/data/dayStatistics';
import { getFollowingDays, getSuggestedDay, isRestDay } from '@/domain/schedule';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';
import { BackupReminder } from './components/BackupReminder';
import { DayCard } from './components/DayCard';
import { HomeMenu } from './components/HomeMenu';
import { SetupCard } from './components/SetupCard';
import { SuggestedDayCard } from './components/SuggestedDayCard';
import { WeekCard } from './components/WeekCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const { schedule, isSetupDismissed } = useAppState((state) => state.settings);
  const activeDay = useAppState((state) => state.activeSession?.day);
  const recentSessions = useQuery(readRecentSessions);
  const lastSession = recentSessions.at(-1);
  const suggestedDay = activeDay ?? getSuggestedDay(lastSession);

  return (
    <Screen>
      <ScreenHeader
        title={t('home.title')}
        caption={t('home.caption', {
          date: formatDate(today, 'long'),
          schedule: t(`training.scheduleName.${schedule}`),
        })}
      >
        <HomeMenu />
      </ScreenHeader>
      <ScreenContent>
        {!isSetupDismissed && !lastSession && <SetupCard />}
        <BackupReminder />
        <SuggestedDayCard day={suggestedDay} isRestDay={isRestDay(schedule, lastSession, today)} />
        {getFollowingDays(suggestedDay).map((day) => (
          <DayCard key={day} day={day} />
        ))}
        <WeekCard
          schedule={schedule}
          recentSessions={recentSessions}
          activeDay={activeDay}
          today={today}
        />
      </ScreenContent>
    </Screen>
  );
}
