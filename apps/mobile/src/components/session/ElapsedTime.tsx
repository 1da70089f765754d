import { Text } from '@trisplit/ui';
import { calculateDurationSec } from '@/domain/sessionTime';
import { useClockValue } from '@/hooks/useClockValue';
import { formatClock } from '@/i18n/formatText';

type ElapsedTimeProps = { startedAt: Date };

export function ElapsedTime({ startedAt }: ElapsedTimeProps) {
  const elapsedSec = useClockValue(startedAt.getTime(), (now) =>
    calculateDurationSec(startedAt, now),
  );
  return (
    <Text variant="caption" color="muted" isTabular>
      {formatClock(elapsedSec)}
    </Text>
  );
}
