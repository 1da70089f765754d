import { getBarbell, type Barbell } from '@/domain/plates';
import { useAppState } from './useAppState';

/** Returns the bar and plates of the display unit. */
export function useBarbell(): Barbell {
  return getBarbell(useAppState((state) => state.settings));
}
