import { Screen } from '@trisplit/ui';
import { useEffect, useState } from 'react';
import type { ActiveSession } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useLastDefined } from '@/hooks/useLastDefined';
import { ExerciseList } from './components/ExerciseList';
import { RestBar } from './components/RestBar';
import { SessionHeader } from './components/SessionHeader';
import { useExpandedExercise } from './useExpandedExercise';

type SessionContentProps = { session: ActiveSession };

function SessionContent({ session }: SessionContentProps) {
  const { expandedExercise, expandExercise } = useExpandedExercise(session);
  const [restBarHeight, setRestBarHeight] = useState(0);
  return (
    <>
      <SessionHeader session={session} expandedExercise={expandedExercise} />
      <ExerciseList
        session={session}
        expandedId={expandedExercise?.id}
        bottomInset={restBarHeight}
        onExpand={expandExercise}
      />
      <RestBar session={session} height={restBarHeight} onHeightChange={setRestBarHeight} />
    </>
  );
}

export function SessionScreen() {
  const { services } = useAppContext();
  const session = useLastDefined(useAppState((state) => state.activeSession));

  useEffect(() => services.acquireWakeLock(), [services]);

  return <Screen>{session && <SessionContent key={session.id} session={session} />}</Screen>;
}
