import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/Button';
import { Text } from '../display/Text';
import { useBottomInset } from '../layout/Screen';
import { useThemeColor } from '../theme/colors';
import { LabelsContext } from '../theme/labels';
import { DURATION_MS } from '../theme/motion';
import { DoubleTapGuard } from './DoubleTapGuard';

const ANIMATION_CONFIG = { duration: DURATION_MS.long };
/** Leaves horizontal swipes to the sheet's content. */
const PAN_ACTIVATION_OFFSETS: [number, number] = [-10, 10];
const CORNER_RADIUS = 28;
/** Must be positive: an open sheet ignores a move to position 0, as when the keyboard lengthens it. */
const MIN_TOP_GAP = 12;

export type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  caption?: string;
  /** Set it to false when `onClose` may keep the sheet open, such as to confirm losing typed text. */
  isSwipeable?: boolean;
  onClose: () => void;
}>;

/** The backdrop and the panel of a `Sheet`. It opens when it mounts. */
export function SheetPanel({
  isOpen,
  title,
  caption,
  isSwipeable = true,
  onClose,
  children,
}: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const labels = use(LabelsContext);
  const topInset = useSafeAreaInsets().top;
  const maxHeight = useSafeAreaFrame().height - topInset - MIN_TOP_GAP;
  const bottomInset = useBottomInset();
  // An edge-to-edge window does not resize for the keyboard, so the content is padded by its height.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const backgroundColor = useThemeColor('surface');
  const handleColor = useThemeColor('separator');
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? 1 : 0, ANIMATION_CONFIG));
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen, backdropOpacity]);

  return (
    <View collapsable={false} aria-hidden={!isOpen} className="absolute inset-0">
      <Animated.View className="absolute inset-0 bg-backdrop" style={backdropStyle}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={topInset}
        maxDynamicContentSize={maxHeight}
        activeOffsetY={PAN_ACTIVATION_OFFSETS}
        enablePanDownToClose={isSwipeable}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={null}
        handleComponent={null}
        style={{
          backgroundColor,
          borderTopLeftRadius: CORNER_RADIUS,
          borderTopRightRadius: CORNER_RADIUS,
          overflow: 'hidden',
        }}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          <View
            collapsable={false}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={{ paddingBottom: Math.max(keyboardHeight, bottomInset) }}
          >
            <View
              className="my-2 h-1 w-9 self-center rounded-full"
              style={{ backgroundColor: handleColor }}
            />
            <View className="gap-4 px-5 pb-3">
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <Text role="heading" variant="cardTitle" numberOfLines={2}>
                    {title}
                  </Text>
                  {caption !== undefined && (
                    <Text variant="caption" color="muted">
                      {caption}
                    </Text>
                  )}
                </View>
                <IconButton icon={X} aria-label={labels.close} onPress={onClose} />
              </View>
              {children}
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {!isOpen && <DoubleTapGuard />}
    </View>
  );
}
