import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function ExerciseFormScreen() {
  return (
    <Screen>
      <BackHeader title="ExerciseForm" />
    </Screen>
  );
}
