import { FadeIn, InverseCard, useBottomInset } from '@trisplit/ui';
import { View } from 'react-native';
import type { ActiveSession } from '@/domain/model';
import { getRestTimer, type RestTimer } from '@/domain/restTimer';
import { useIsRestOver } from '@/hooks/useIsRestOver';
import { RestControls } from './RestControls';
import { RestOverNotice } from './RestOverNotice';

type RestBarContentProps = { session: ActiveSession; timer: RestTimer };

function RestBarContent({ session, timer }: RestBarContentProps) {
  return useIsRestOver(timer) ? (
    <RestOverNotice session={session} />
  ) : (
    <RestControls session={session} timer={timer} />
  );
}

type RestBarProps = { session: ActiveSession; onHeightChange: (height: number) => void };

/** The bar that floats over the bottom of the screen while the session has a rest. */
export function RestBar({ session, onHeightChange }: RestBarProps) {
  const paddingBottom = useBottomInset();
  const timer = getRestTimer(session);
  return (
    <View
      className="absolute inset-x-0 bottom-0"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {timer && (
        <FadeIn offsetY={40} className="px-3" style={{ paddingBottom }}>
          <View className="absolute inset-x-0 top-1/2 bottom-0 bg-background" />
          <InverseCard className="gap-2.5 px-4 py-3">
            <RestBarContent session={session} timer={timer} />
          </InverseCard>
        </FadeIn>
      )}
    </View>
  );
}
