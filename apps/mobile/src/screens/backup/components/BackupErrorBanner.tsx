import { Banner } from '@trisplit/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { hasErrorReason } from '@/domain/backup/BackupError';
import { describeBackupError } from '@/i18n/describeBackupError';

type BackupErrorBannerProps = {
  error: unknown;
  /** Offered for a missing permission. Omit it when the screen already has a sign-in button. */
  onSignIn?: () => void;
  onDismiss: () => void;
};

export function BackupErrorBanner({ error, onSignIn, onDismiss }: BackupErrorBannerProps) {
  const { t } = useTranslation();
  const signInAction = onSignIn && { label: t('backup.drive.signInAgain'), onPress: onSignIn };
  return (
    <Banner
      isError
      icon={hasErrorReason(error, 'offline') ? WifiOff : CircleAlert}
      {...describeBackupError(error)}
      action={hasErrorReason(error, 'permissionMissing') ? signInAction : undefined}
      dismissAction={{ label: t('common.dismiss'), onPress: onDismiss }}
    />
  );
}
