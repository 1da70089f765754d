import { Banner } from '@trisplit/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '@/application/changeSettings';
import { countSessionsAddedSince } from '@/data/backup/sessionCounts';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useQuery } from '@/hooks/useQuery';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** The reminder appears this many sessions after both the last backup and its last dismissal. */
const REMINDER_SESSION_COUNT = 12;

export function BackupReminder() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { services } = useAppContext();
  const navigation = useRootNavigation();
  const runOperation = useOperation();
  const { lastBackupAt, backupReminderDismissedAt } = useAppState((state) => state.settings);
  const countSinceBackup = useQuery(countSessionsAddedSince, lastBackupAt);
  const countSinceDismissal = useQuery(
    countSessionsAddedSince,
    backupReminderDismissedAt ?? lastBackupAt,
  );
  if (Math.min(countSinceBackup, countSinceDismissal) < REMINDER_SESSION_COUNT) return null;

  return (
    <Banner
      icon={CloudUpload}
      title={t('backup.reminder.title')}
      message={t('backup.reminder.message', { value: formatNumber(countSinceBackup) })}
      action={{ label: t('backup.reminder.action'), onPress: () => navigation.navigate('Backup') }}
      dismissAction={{
        label: t('backup.reminder.dismiss'),
        onPress: () =>
          runOperation(changeSettings, { backupReminderDismissedAt: services.getCurrentTime() }),
      }}
    />
  );
}
