import type { Unit } from '@/domain/model';
import type { Region } from '@/services/Services';
import { createDateFormatter } from './createDateFormatter';
import { createNumberFormatter } from './createNumberFormatter';

export type Formatter = ReturnType<typeof createNumberFormatter> &
  ReturnType<typeof createDateFormatter>;

const formatterCache = new Map<string, Formatter>();

/** Returns the formatter for `region` and `unit`, memoized because `Intl` objects are slow to create. */
export function getFormatter(region: Region, unit: Unit): Formatter {
  const key = JSON.stringify([region, unit]);
  const formatter = formatterCache.get(key) ?? {
    ...createNumberFormatter(region, unit),
    ...createDateFormatter(region),
  };
  formatterCache.set(key, formatter);
  return formatter;
}
