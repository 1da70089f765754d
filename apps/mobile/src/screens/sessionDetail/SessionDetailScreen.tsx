import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function SessionDetailScreen() {
  return (
    <Screen>
      <BackHeader title="SessionDetail" />
    </Screen>
  );
}
