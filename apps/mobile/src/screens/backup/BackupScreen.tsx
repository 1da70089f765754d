import { usePreventRemove } from '@react-navigation/native';
import {
  BusyState,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
  Text,
  useToast,
} from '@trisplit/ui';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BackupProgress } from '@/application/backup/BackupProgress';
import { BackHeader } from '@/components/BackHeader';
import { BackupErrorBanner } from './components/BackupErrorBanner';
import { BackupStatusCard } from './components/BackupStatusCard';
import { DriveSection } from './components/DriveSection';
import { RestoreSheet } from './components/RestoreSheet';
import { useBackupTask } from './useBackupTask';
import { useDrive } from './useDrive';
import { useRestore } from './useRestore';
import { useSaveBackupFile } from './useSaveBackupFile';

/** The user cannot leave during these steps, because another screen could change the data. */
const BLOCKING_STEPS: BackupProgress['step'][] = ['collecting', 'snapshotting', 'restoring'];

export function BackupScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const task = useBackupTask();
  const restore = useRestore(task);
  const drive = useDrive(task, restore.proposeRestore);
  const saveBackupFile = useSaveBackupFile(task);
  const { progress, error } = task;

  usePreventRemove(progress !== null && BLOCKING_STEPS.includes(progress.step), () =>
    showToast({ message: t('backup.progress.wait'), isError: true }),
  );

  return (
    <Screen>
      <BackHeader title={t('backup.title')} />
      {progress ? (
        <View className="flex-1 justify-center px-5 pb-24">
          <BusyState
            title={t(`backup.progress.${progress.step}`)}
            fraction={progress.fraction}
            className="pb-4"
          />
          <Text variant="caption" color="muted" className="text-center">
            {t('backup.progress.hint')}
          </Text>
        </View>
      ) : (
        <ScreenContent hasBottomInset>
          {error !== null && (
            <BackupErrorBanner
              error={error}
              onSignIn={drive.status === 'signedIn' ? drive.signIn : undefined}
              onDismiss={task.clearError}
            />
          )}
          <BackupStatusCard
            driveStatus={drive.status}
            onSignIn={drive.signIn}
            onBackUp={drive.startBackup}
          />
          {restore.canUndo && (
            <ListCard>
              <ListRow
                icon={Undo2}
                title={t('backup.undo.action')}
                caption={t('backup.undo.caption')}
                onPress={restore.proposeUndo}
              />
            </ListCard>
          )}
          <Section title={t('backup.file.section')}>
            <ListCard>
              <ListRow
                icon={FileDown}
                title={t('backup.file.save')}
                caption={t('backup.file.saveCaption')}
                onPress={saveBackupFile}
              />
              <ListRow
                icon={FolderOpen}
                title={t('backup.file.restore')}
                caption={t('backup.file.restoreCaption')}
                onPress={restore.pickBackupFile}
              />
            </ListCard>
          </Section>
          {drive.status === 'signedIn' && (
            <DriveSection
              backups={drive.backups}
              onOpenBackup={drive.openBackup}
              onRetry={drive.retryList}
              onSignOut={drive.signOut}
            />
          )}
        </ScreenContent>
      )}
      <RestoreSheet
        pendingRestore={restore.pendingRestore}
        onConfirm={restore.confirmRestore}
        onClose={restore.cancelRestore}
      />
    </Screen>
  );
}
