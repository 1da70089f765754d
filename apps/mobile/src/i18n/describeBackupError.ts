import { BackupError, InvalidFieldError } from '@/domain/backup/BackupError';
import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backupFile';
import { BYTES_PER_MB } from '@/domain/byteUnits';
import { i18n } from './i18n';

/** Returns the text that the user sees for a failed backup or restore. */
export function describeBackupError(error: unknown): { title: string; message: string } {
  const reason = error instanceof BackupError ? error.reason : 'unexpected';
  return {
    title: i18n.t(`backup.error.${reason}.title`),
    message: i18n.t(`backup.error.${reason}.message`, {
      limitMb: MAX_BACKUP_BYTE_COUNT / BYTES_PER_MB,
      fieldPath: error instanceof InvalidFieldError ? error.fieldPath : '',
    }),
  };
}
