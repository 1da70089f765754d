import { Screen, ScreenHeader } from '@trisplit/ui';

export function JournalScreen() {
  return (
    <Screen>
      <ScreenHeader title="Journal" />
    </Screen>
  );
}
