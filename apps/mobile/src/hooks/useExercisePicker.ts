import type { ExercisePickerRequest } from '@/stores/createAppStore';
import { useAppContext } from './useAppContext';
import { useAppState } from './useAppState';
import { useRootNavigation } from './useRootNavigation';

/** Returns the function that opens the exercise picker. */
export function useExercisePicker(): (request: ExercisePickerRequest) => void {
  const { store } = useAppContext();
  const navigation = useRootNavigation();
  return function pickExercise(exercisePickerRequest) {
    store.setState({ exercisePickerRequest });
    navigation.navigate('ExercisePicker');
  };
}

/** Returns the request of the open exercise picker. */
export function useExercisePickerRequest(): ExercisePickerRequest {
  const request = useAppState((state) => state.exercisePickerRequest);
  if (!request) throw new Error('The route ExercisePicker was opened without useExercisePicker');
  return request;
}
