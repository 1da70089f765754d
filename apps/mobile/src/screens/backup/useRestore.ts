import { useToast } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readBackup, readSnapshot } from '@/application/backup/readBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import type { BackupFile } from '@/domain/backup/backupFile';
import { useAppContext } from '@/hooks/useAppContext';
import type { BackupTask } from './useBackupTask';

/** A validated backup that awaits the user's confirmation. With `undo` it is the snapshot. */
export type PendingRestore = { kind: 'restore' | 'undo'; backup: BackupFile };

export function useRestore({ startTask }: BackupTask) {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();
  const { documentExchange, snapshotStore } = context.services;
  const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);
  const [canUndo, setCanUndo] = useState(snapshotStore.hasSnapshot);

  const proposeRestore = (backup: BackupFile) => setPendingRestore({ kind: 'restore', backup });
  const cancelRestore = () => setPendingRestore(null);

  function pickBackupFile() {
    startTask(async (onProgress) => {
      const document = await documentExchange.pickDocument();
      if (document) proposeRestore(await readBackup(document, onProgress));
    });
  }

  function proposeUndo() {
    startTask(async (onProgress) =>
      setPendingRestore({ kind: 'undo', backup: await readSnapshot(context, onProgress) }),
    );
  }

  function confirmRestore({ kind, backup }: PendingRestore) {
    startTask(async (onProgress) => {
      setPendingRestore(null);
      await restoreBackup(context, backup, onProgress);
      setCanUndo(snapshotStore.hasSnapshot());
      showToast({ message: t(`backup.${kind}.done`) });
    });
  }

  return {
    pendingRestore,
    canUndo,
    proposeRestore,
    pickBackupFile,
    proposeUndo,
    confirmRestore,
    cancelRestore,
  };
}
