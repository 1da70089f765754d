import { Screen } from '@trisplit/ui';
import type { RootScreenProps } from '@/navigation/routes';
import { ExerciseContent } from './components/ExerciseContent';
import { ExerciseHeader } from './components/ExerciseHeader';
import { useExerciseSubject } from './useExerciseSubject';

export function ExerciseDetailScreen({ route }: RootScreenProps<'ExerciseDetail'>) {
  const subject = useExerciseSubject(route.params);
  return (
    <Screen>
      {subject && (
        <>
          <ExerciseHeader {...subject} isFromSession={route.params.source === 'session'} />
          <ExerciseContent key={subject.exercise.id} {...subject} />
        </>
      )}
    </Screen>
  );
}
