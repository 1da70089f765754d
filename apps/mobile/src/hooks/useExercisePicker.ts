import type { ExercisePickerRequest } from '@/stores/createAppStore';
import { useAppContext } from './useAppContext';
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
