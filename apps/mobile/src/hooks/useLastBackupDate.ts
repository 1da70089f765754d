import { useTranslation } from 'react-i18next';
import { getLocalDate } from '@/domain/localDate';
import { capitalizeText } from '@/i18n/formatText';
import { useAppState } from './useAppState';
import { useFormatter } from './useFormatter';

/** Returns `Today`, `Mon 18 Jan` or `Never`. */
export function useLastBackupDate(): string {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  if (!lastBackupAt) return t('backup.never');
  return capitalizeText(formatRelativeDate(getLocalDate(lastBackupAt), today));
}
