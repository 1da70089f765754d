import type { RestTimer } from '@/domain/restTimer';
import { useClockValue } from './useClockValue';

export function useIsRestOver({ endsAtMs }: RestTimer): boolean {
  return useClockValue(endsAtMs, (now) => now.getTime() >= endsAtMs);
}
