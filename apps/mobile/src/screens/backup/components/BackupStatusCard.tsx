import { Button, InverseCard, Separator, Text } from '@trisplit/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countSessionsAddedSince } from '@/data/backup/sessionCounts';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useLastBackupDate } from '@/hooks/useLastBackupDate';
import { useQuery } from '@/hooks/useQuery';
import type { DriveStatus } from '../useDrive';

function useStatusMessage(): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const count = useQuery(countSessionsAddedSince, lastBackupAt);
  if (count === 0) return t(`backup.status.${lastBackupAt ? 'upToDate' : 'nothingYet'}`);
  return t(`backup.status.${lastBackupAt ? 'newWorkouts' : 'onlyHere'}`, {
    count,
    value: formatNumber(count),
  });
}

type BackupStatusCardProps = {
  driveStatus: DriveStatus;
  onSignIn: () => void;
  onBackUp: () => void;
};

export function BackupStatusCard({ driveStatus, onSignIn, onBackUp }: BackupStatusCardProps) {
  const { t } = useTranslation();
  const lastBackupDate = useLastBackupDate();
  const statusMessage = useStatusMessage();
  return (
    <InverseCard>
      <View className="gap-4">
        <View accessible className="gap-1">
          <Text variant="section" color="muted">
            {t('backup.status.lastBackup')}
          </Text>
          <Text variant="title">{lastBackupDate}</Text>
          <Text color="muted">{statusMessage}</Text>
        </View>
        {driveStatus === 'signedIn' && (
          <Button icon={CloudUpload} label={t('backup.drive.backUp')} onPress={onBackUp} />
        )}
        {driveStatus === 'signedOut' && (
          <View className="gap-2.5">
            <Button label={t('backup.drive.signIn')} onPress={onSignIn} />
            <Text variant="caption" color="muted" className="text-center">
              {t('backup.drive.privacy')}
            </Text>
          </View>
        )}
        {driveStatus === 'notSetUp' && (
          <>
            <Separator />
            <Text variant="caption" color="muted">
              {t('backup.drive.notSetUp')}
            </Text>
          </>
        )}
      </View>
    </InverseCard>
  );
}
