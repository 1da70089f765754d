import { useDialog } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { createBackup } from '@/application/backup/writeBackup';
import { changeSettings } from '@/application/changeSettings';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import type { BackupTask } from './useBackupTask';

export function useSaveBackupFile({ startTask }: BackupTask) {
  const { t } = useTranslation();
  const context = useAppContext();
  const runOperation = useOperation();
  const showDialog = useDialog();

  return function saveBackupFile() {
    startTask(async (onProgress) => {
      const { name, chunks, exportedAt } = await createBackup(context, onProgress);
      await onProgress({ step: 'sharing' });
      await context.services.documentExchange.shareDocument({
        name,
        chunks,
        mimeType: 'application/json',
      });
      // The share sheet does not report a cancellation, so only the user knows if a backup exists.
      showDialog({
        title: t('backup.file.confirmTitle'),
        message: t('backup.file.confirmMessage'),
        actions: [
          {
            label: t('backup.file.confirm'),
            variant: 'primary',
            onPress: () => runOperation(changeSettings, { lastBackupAt: exportedAt }),
          },
          { label: t('backup.file.deny') },
        ],
      });
    });
  };
}
