import { Screen } from '@trisplit/ui';
import { BackHeader } from '@/components/BackHeader';

export function BackupScreen() {
  return (
    <Screen>
      <BackHeader title="Backup" />
    </Screen>
  );
}
