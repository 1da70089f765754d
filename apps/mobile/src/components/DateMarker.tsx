import { Text, useIsNarrowScreen } from '@trisplit/ui';
import moment from 'moment';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { Day, LocalDate } from '@/domain/model';
import { DAY_COLORS } from './dayColors';

const EMPTY_CIRCLE_STYLES = {
  plain: { className: '', color: 'foreground' },
  muted: { className: '', color: 'muted' },
  filled: { className: 'bg-foreground/12', color: 'foreground' },
} as const;

type DateMarkerProps = {
  date: LocalDate;
  /** The first day colours the circle, and each further day adds a dot. */
  days: Day[];
  isPlanned?: boolean;
  hasRing?: boolean;
  /** The style of the circle when `days` is empty. */
  emptyVariant?: keyof typeof EMPTY_CIRCLE_STYLES;
};

function getCircleStyle(day: Day, isPlanned: boolean) {
  const { text, textOnFill, fillClass, borderClass } = DAY_COLORS[day];
  return isPlanned
    ? { className: `border border-dashed ${borderClass}`, color: text }
    : { className: fillClass, color: textOnFill };
}

/** The day of the month in a circle that is coloured by that date's workouts. */
export function DateMarker({
  date,
  days,
  isPlanned = false,
  hasRing = false,
  emptyVariant = 'plain',
}: DateMarkerProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const [firstDay, ...otherDays] = days;
  const circleStyle = firstDay
    ? getCircleStyle(firstDay, isPlanned)
    : EMPTY_CIRCLE_STYLES[emptyVariant];
  return (
    <View
      className={twJoin(
        'rounded-full border-2',
        isNarrowScreen ? 'size-9 p-px' : 'size-[42px] p-0.5',
        hasRing ? 'border-foreground' : 'border-transparent',
      )}
    >
      <View
        className={twJoin('flex-1 items-center justify-center rounded-full', circleStyle.className)}
      >
        <Text variant="control" color={circleStyle.color} maxFontSizeMultiplier={1.2}>
          {moment.utc(date).date()}
        </Text>
      </View>
      <View className="absolute -right-1 -bottom-1 flex-row">
        {otherDays.map((day) => (
          <View
            key={day}
            className={twJoin(
              '-ml-1 size-4 rounded-full border-2 border-surface',
              DAY_COLORS[day].fillClass,
            )}
          />
        ))}
      </View>
    </View>
  );
}
