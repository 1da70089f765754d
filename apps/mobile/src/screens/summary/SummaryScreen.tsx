import { Button, Screen, ScreenContent, ScreenFooter } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { SessionNote } from '@/components/notes/SessionNote';
import { findSessionDetail } from '@/data/sessionDetails';
import { useQuery } from '@/hooks/useQuery';
import type { RootScreenProps } from '@/navigation/routes';
import { CompletedSetsSection } from './components/CompletedSetsSection';
import { ReadyForMoreSection } from './components/ReadyForMoreSection';
import { RecordsSection } from './components/RecordsSection';
import { SummaryCard } from './components/SummaryCard';
import { WeightIncreasesSection } from './components/WeightIncreasesSection';

export function SummaryScreen({ navigation, route }: RootScreenProps<'Summary'>) {
  const { t } = useTranslation();
  const session = useQuery(findSessionDetail, route.params.sessionId);
  return (
    <Screen>
      <ScreenContent className="pt-2.5">
        {session && (
          <>
            <SummaryCard session={session} />
            <WeightIncreasesSection session={session} />
            <RecordsSection session={session} />
            <ReadyForMoreSection session={session} />
            <SessionNote session={session} />
            <CompletedSetsSection session={session} />
          </>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => navigation.popTo('Tabs')} />
      </ScreenFooter>
    </Screen>
  );
}
