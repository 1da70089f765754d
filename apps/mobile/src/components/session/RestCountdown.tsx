import { ProgressBar, Text, type TextProps } from '@trisplit/ui';
import { calculateRemainingSec, type RestTimer } from '@/domain/restTimer';
import { useClockValue } from '@/hooks/useClockValue';
import { formatClock } from '@/i18n/formatText';

function useRemainingSec({ endsAtMs }: RestTimer): number {
  return useClockValue(endsAtMs, (now) => calculateRemainingSec(endsAtMs, now));
}

type RestCountdownProps = { timer: RestTimer; variant: TextProps['variant'] };

export function RestCountdown({ timer, variant }: RestCountdownProps) {
  return (
    <Text role="timer" variant={variant} isTabular>
      {formatClock(useRemainingSec(timer))}
    </Text>
  );
}

type RestProgressBarProps = { timer: RestTimer };

export function RestProgressBar({ timer }: RestProgressBarProps) {
  const remainingMs = useRemainingSec(timer) * 1000;
  return <ProgressBar fraction={Math.min(remainingMs / (timer.endsAtMs - timer.startedAtMs), 1)} />;
}
