import { FadeIn, Icon, Pressable, Text } from '@trisplit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { addMonths, MONTHS_PER_YEAR } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';

const PERIODS = {
  month: { monthCount: 1, dateStyle: 'monthYear', toggleIcon: ChevronDown },
  year: { monthCount: MONTHS_PER_YEAR, dateStyle: 'year', toggleIcon: ChevronUp },
} as const;

/** The distance in points after which a drag counts as horizontal or as vertical. */
const DRAG_THRESHOLD = 16;
const MIN_SWIPE_DISTANCE = 24;
const ARROW_CLASSES = 'size-11 items-center justify-center';

type CalendarPagerProps = PropsWithChildren<{
  period: keyof typeof PERIODS;
  periodStart: LocalDate;
  /** Periods that start after it are unreachable. */
  maxDate: LocalDate | undefined;
  onChange: (periodStart: LocalDate) => void;
  onTitlePress: () => void;
}>;

/** Shows one month or year under its title, and steps to the adjacent ones by arrow or swipe. */
export function CalendarPager({
  period,
  periodStart,
  maxDate,
  onChange,
  onTitlePress,
  children,
}: CalendarPagerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { monthCount, dateStyle, toggleIcon } = PERIODS[period];
  const title = formatDate(periodStart, dateStyle);
  const isLastPeriod = maxDate !== undefined && addMonths(periodStart, monthCount) > maxDate;

  function stepPeriod(direction: 1 | -1) {
    if (direction === 1 && isLastPeriod) return;
    const newStart = addMonths(periodStart, direction * monthCount);
    onChange(newStart);
    AccessibilityInfo.announceForAccessibility(formatDate(newStart, dateStyle));
  }

  // The `enableSwipeMonths` option of react-native-calendars does not work with a custom header.
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        stepPeriod(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Pressable
          aria-label={t(`journal.calendar.previous.${period}`)}
          className={ARROW_CLASSES}
          onPress={() => stepPeriod(-1)}
        >
          <Icon icon={ChevronLeft} />
        </Pressable>
        <Pressable
          aria-label={t(`journal.calendar.toggle.${period}`, { title })}
          className="min-h-11 shrink flex-row items-center gap-1 pr-2 pl-4"
          onPress={onTitlePress}
        >
          <Text variant="heading" className="shrink text-center">
            {title}
          </Text>
          <Icon icon={toggleIcon} size={16} color="muted" />
        </Pressable>
        <Pressable
          aria-label={t(`journal.calendar.next.${period}`)}
          className={ARROW_CLASSES}
          disabled={isLastPeriod}
          onPress={() => stepPeriod(1)}
        >
          <Icon icon={ChevronRight} />
        </Pressable>
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <FadeIn key={title}>{children}</FadeIn>
        </View>
      </GestureDetector>
    </View>
  );
}
