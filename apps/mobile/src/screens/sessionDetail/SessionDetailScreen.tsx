import { InverseCard, Screen, ScreenContent } from '@trisplit/ui';
import { useState } from 'react';
import { SessionNote } from '@/components/notes/SessionNote';
import { SessionStatistics } from '@/components/session/SessionStatistics';
import { findSessionDetail } from '@/data/sessionDetails';
import type { SessionDetail } from '@/domain/model';
import { useQuery } from '@/hooks/useQuery';
import type { RootScreenProps } from '@/navigation/routes';
import { ExercisesSection } from './components/ExercisesSection';
import { MissingSession } from './components/MissingSession';
import { SessionDetailHeader } from './components/SessionDetailHeader';
import { useDeleteSession } from './useDeleteSession';

type SessionDetailContentProps = { session: SessionDetail; onDeleted: () => void };

function SessionDetailContent({ session, onDeleted }: SessionDetailContentProps) {
  const { requestDeletion, requestOnlySetRemoval } = useDeleteSession(session, onDeleted);
  return (
    <>
      <SessionDetailHeader session={session} onDelete={requestDeletion} />
      <ScreenContent hasBottomInset>
        <InverseCard>
          <SessionStatistics session={session} />
        </InverseCard>
        <SessionNote session={session} />
        <ExercisesSection session={session} onRemoveOnlySet={requestOnlySetRemoval} />
      </ScreenContent>
    </>
  );
}

export function SessionDetailScreen({ navigation, route }: RootScreenProps<'SessionDetail'>) {
  // A session that this screen deleted stays visible during the exit transition.
  const [deletedSession, setDeletedSession] = useState<SessionDetail>();
  const session = useQuery(findSessionDetail, route.params.sessionId) ?? deletedSession;

  function closeScreen() {
    setDeletedSession(session);
    navigation.goBack();
  }

  return (
    <Screen>
      {session ? (
        <SessionDetailContent session={session} onDeleted={closeScreen} />
      ) : (
        <MissingSession />
      )}
    </Screen>
  );
}
