import type { LocalDate } from '@/domain/model';
import type { Formatter } from '@/i18n/getFormatter';

export function formatDateRange(
  { formatDate }: Formatter,
  firstDate: LocalDate,
  lastDate: LocalDate,
): string {
  return [...new Set([firstDate, lastDate])]
    .map((date) => formatDate(date, 'withYear'))
    .join(' – ');
}
