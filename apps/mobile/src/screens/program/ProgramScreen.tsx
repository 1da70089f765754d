import { Screen, ScreenHeader } from '@trisplit/ui';

export function ProgramScreen() {
  return (
    <Screen>
      <ScreenHeader title="Program" />
    </Screen>
  );
}
