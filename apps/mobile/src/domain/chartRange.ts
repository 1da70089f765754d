import { addMonths } from './localDate';
import type { LocalDate } from './model';

export const CHART_RANGES = ['1M', '3M', '6M', 'all'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

const MONTH_COUNTS = { '1M': 1, '3M': 3, '6M': 6 };

/** Returns the first date of `range`, in calendar months before `today`, or null for `all`. */
export function getRangeStartDate(range: ChartRange, today: LocalDate): LocalDate | null {
  return range === 'all' ? null : addMonths(today, -MONTH_COUNTS[range]);
}
