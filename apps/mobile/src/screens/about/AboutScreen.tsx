import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function AboutScreen() {
  return (
    <Screen>
      <BackHeader title="About" />
    </Screen>
  );
}
