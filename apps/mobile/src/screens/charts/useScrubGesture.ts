import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

/** Below the touch slop of a scroll view, which is 8 on Android and 10 on iOS. */
const DRAG_THRESHOLD = 6;

/**
 * Returns a gesture that calls `onScrub` with the x coordinate of a tap or a horizontal drag. It fails
 * on a vertical drag, which then scrolls. The `scrub` mode of `LineChart` would claim every touch.
 */
export function useScrubGesture(onScrub: (x: number) => void) {
  const panGesture = usePanGesture({
    testID: 'chart-pan',
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: ({ x }) => onScrub(x),
    onUpdate: ({ x }) => onScrub(x),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => onScrub(x),
  });
  return useCompetingGestures(panGesture, tapGesture);
}
