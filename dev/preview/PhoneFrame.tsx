import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MAX_UNFRAMED_WIDTH = 500;
const FRAME_MARGIN = 16;
const MIN_NOTCHED_HEIGHT = 680;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#8d8980' },
  screen: { overflow: 'hidden' },
  frame: { borderRadius: 44, boxShadow: '0 0 0 8px #1c1b19' },
});

/** Gives `children` a phone's size and safe-area insets, inside a frame when the window is wide. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const windowSize = useWindowDimensions();
  const isFramed = windowSize.width > MAX_UNFRAMED_WIDTH;
  const width = isFramed ? PHONE_WIDTH : windowSize.width;
  const height = isFramed
    ? Math.min(PHONE_HEIGHT, windowSize.height - 2 * FRAME_MARGIN)
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <View style={styles.page}>
      <View id="phone-screen" style={[styles.screen, isFramed && styles.frame, { width, height }]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}
