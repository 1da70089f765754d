import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function ImportScreen() {
  return (
    <Screen>
      <BackHeader title="Import" />
    </Screen>
  );
}
