import { addDays, addMonths } from '@/domain/localDate';
import type { LocalDate } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';

/** Returns the functions that format a date with its year only when it is over 6 months old. */
export function useShortDate() {
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useAppState((state) => state.today);

  const needsYear = (date: LocalDate) => date < addMonths(today, -6);

  /** Returns `22 Jan` or `22 Jan 2025`. */
  const formatShortDate = (date: LocalDate) =>
    formatDate(date, needsYear(date) ? 'withYear' : 'dayMonth');

  /** Returns `today`, `yesterday` or the short date. */
  const formatShortRelativeDate = (date: LocalDate) =>
    date >= addDays(today, -1) ? formatRelativeDate(date, today) : formatShortDate(date);

  return { needsYear, formatShortDate, formatShortRelativeDate };
}
