import { FadeIn, InverseCard, useBottomInset } from '@trisplit/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/doubleTap';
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

type RestBarProps = {
  session: ActiveSession;
  height: number;
  onHeightChange: (height: number) => void;
};

/** The bar that floats over the bottom of the screen while the session has a rest. */
export function RestBar({ session, height, onHeightChange }: RestBarProps) {
  const paddingBottom = useBottomInset();
  const timer = getRestTimer(session);
  const isClosing = timer === null && height > 0;

  useEffect(() => {
    if (!isClosing) return;
    // The empty bar keeps its height, so that a double tap on Skip cannot reach a weight button.
    const timeoutId = setTimeout(() => onHeightChange(0), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, onHeightChange]);

  return (
    <View
      collapsable={false}
      className="absolute inset-x-0 bottom-0"
      style={isClosing && { height }}
    >
      {timer && (
        <FadeIn
          offsetY={40}
          className="px-3"
          style={{ paddingBottom }}
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        >
          <View className="absolute inset-x-0 top-1/2 bottom-0 bg-background" />
          <InverseCard className="gap-2.5 px-4 py-3">
            <RestBarContent session={session} timer={timer} />
          </InverseCard>
        </FadeIn>
      )}
    </View>
  );
}
