import { BusyState, Card, ListCard, ListRow, Section, Text } from '@trisplit/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { RETAINED_BACKUP_COUNT } from '@/application/backup/driveOperations';
import { capitalizeText } from '@/i18n/formatText';
import type { StoredBackup } from '@/services/BackupStore';
import { useBackupFormatter } from '../useBackupFormatter';
import type { DriveBackups } from '../useDriveBackups';

type RowActionProps = { label: string };

function RowAction({ label }: RowActionProps) {
  return (
    <Text variant="control" color="accent-text">
      {label}
    </Text>
  );
}

type BackupListProps = {
  backups: DriveBackups;
  onOpenBackup: (backup: StoredBackup) => void;
  onRetry: () => void;
};

function BackupList({ backups, onOpenBackup, onRetry }: BackupListProps) {
  const { t } = useTranslation();
  const { formatBackupTime, formatByteCount } = useBackupFormatter();

  if (backups === 'loading') {
    return (
      <Card>
        <BusyState title={t('backup.progress.listing')} className="py-2" />
      </Card>
    );
  }
  if (backups === 'failed') {
    return (
      <ListCard>
        <ListRow
          icon={CloudOff}
          title={t('backup.drive.loadFailed')}
          trailing={<RowAction label={t('common.tryAgain')} />}
          onPress={onRetry}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      {backups.length === 0 && (
        <ListRow
          icon={Cloud}
          title={t('backup.drive.emptyTitle')}
          caption={t('backup.drive.emptyMessage')}
        />
      )}
      {backups.map((backup) => {
        const date = formatBackupTime(backup.createdAt);
        const size = formatByteCount(backup.byteCount);
        return (
          <ListRow
            key={backup.id}
            aria-label={t('backup.drive.restoreLabel', { date, size })}
            icon={Cloud}
            title={capitalizeText(date)}
            caption={size}
            trailing={<RowAction label={t('backup.drive.restore')} />}
            onPress={() => onOpenBackup(backup)}
          />
        );
      })}
    </ListCard>
  );
}

type DriveSectionProps = BackupListProps & { onSignOut: () => void };

export function DriveSection({ onSignOut, ...listProps }: DriveSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.drive.section')}>
      <BackupList {...listProps} />
      <Text variant="caption" color="muted" className="px-1 pb-1">
        {t('backup.drive.retention', { count: RETAINED_BACKUP_COUNT })}
      </Text>
      <ListCard>
        <ListRow
          icon={LogOut}
          title={t('backup.drive.signOut')}
          caption={t('backup.drive.signOutCaption')}
          trailing={null}
          onPress={onSignOut}
        />
      </ListCard>
    </Section>
  );
}
