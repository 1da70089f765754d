import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import { useExercisePickerRequest } from '@/hooks/useExercisePicker';
import type { ExercisePickerRequest } from '@/stores/createAppStore';

/**
 * Returns the request that opened this picker. A second picker higher in the stack overwrites the
 * store's request, so this one is stored again whenever the screen has focus.
 */
export function useRetainedRequest(): ExercisePickerRequest {
  const { store } = useAppContext();
  const [request] = useState(useExercisePickerRequest());
  useFocusEffect(
    useCallback(() => store.setState({ exercisePickerRequest: request }), [store, request]),
  );
  return request;
}
