import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function ExercisePickerScreen() {
  return (
    <Screen>
      <BackHeader title="ExercisePicker" />
    </Screen>
  );
}
