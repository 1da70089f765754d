import { Screen, ScreenHeader } from '@trisplit/ui';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
