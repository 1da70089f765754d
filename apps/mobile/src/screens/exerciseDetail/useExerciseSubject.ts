import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { RootStackParamList } from '@/navigation/routes';
import { findExerciseSubject, type ExerciseSubject } from './exerciseSubject';

/** Returns the subject of `params`, and closes the screen when it is deleted while the screen is open. */
export function useExerciseSubject(
  params: RootStackParamList['ExerciseDetail'],
): ExerciseSubject | undefined {
  const navigation = useRootNavigation();
  const subject = useQuery(findExerciseSubject, params);
  const isExerciseDeleted = Boolean(subject?.exercise.deletedAt);
  const [wasExerciseDeletedOnMount] = useState(isExerciseDeleted);
  const shouldClose = !subject || (isExerciseDeleted && !wasExerciseDeletedOnMount);

  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigation.goBack();
    }, [shouldClose, navigation]),
  );

  return useLastDefined(subject);
}
