import { useTranslation } from 'react-i18next';
import { BYTES_PER_KB, BYTES_PER_MB } from '@/domain/byteUnits';
import { getLocalDate } from '@/domain/localDate';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';

export function useBackupFormatter() {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate, formatTime } = useFormatter();
  const today = useAppState((state) => state.today);

  /** Returns `yesterday, 18:04` or `Mon 18 Jan, 18:04`. */
  function formatBackupTime(time: Date): string {
    const date = formatRelativeDate(getLocalDate(time), today);
    return t('backup.dateAndTime', { date, time: formatTime(time) });
  }

  /** Returns `84 KB` or `1.2 MB`. */
  function formatByteCount(byteCount: number): string {
    if (byteCount < BYTES_PER_MB)
      return t('backup.kilobytes', { size: formatNumber(Math.ceil(byteCount / BYTES_PER_KB)) });
    const sizeMb = Number((byteCount / BYTES_PER_MB).toFixed(1));
    return t('backup.megabytes', { size: formatNumber(sizeMb) });
  }

  return { formatBackupTime, formatByteCount };
}
