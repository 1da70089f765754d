import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function ExerciseDetailScreen() {
  return (
    <Screen>
      <BackHeader title="ExerciseDetail" />
    </Screen>
  );
}
