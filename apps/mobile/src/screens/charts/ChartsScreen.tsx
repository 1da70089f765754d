import { Screen, ScreenHeader } from '@trisplit/ui';

export function ChartsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Charts" />
    </Screen>
  );
}
