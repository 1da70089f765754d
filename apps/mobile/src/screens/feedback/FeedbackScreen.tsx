import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function FeedbackScreen() {
  return (
    <Screen>
      <BackHeader title="Feedback" />
    </Screen>
  );
}
