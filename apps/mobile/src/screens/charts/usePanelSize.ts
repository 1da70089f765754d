import { useIsNarrowScreen } from '@trisplit/ui';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The screen's gutter (20) and the card's padding (16), less the negative margin of `TimeChart` (10). */
const SIDE_OFFSET = 26;
const PANEL_HEIGHTS = { regular: 212, narrowScreen: 164, stacked: 116 };

/** Derives the size from the screen, because measuring it would leave the first frame empty. */
export function usePanelSize(panelCount: number) {
  const { left, right } = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - left - right - 2 * SIDE_OFFSET;
  const singleHeight = useIsNarrowScreen() ? PANEL_HEIGHTS.narrowScreen : PANEL_HEIGHTS.regular;
  return { width, height: panelCount > 1 ? PANEL_HEIGHTS.stacked : singleHeight };
}
