// Usage: npm run -s backup:check -- FILE
import { createTestContext } from '@test/createTestContext';
import { readBackup } from '@/application/backup/readBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { countBackupRows } from '@/data/backup/backupTables';
import { BackupError } from '@/domain/backup/BackupError';
import { describeBackupError } from '@/i18n/describeBackupError';
import { runFileCheck } from '../runFileCheck';

void runFileCheck({
  scriptName: 'backup:check',
  positionals: process.argv.slice(2),
  async checkDocument(document) {
    const backup = await readBackup(document);
    const context = await createTestContext();
    await restoreBackup(context, backup);
    const photoFileNames = await context.services.photoStore.listFileNames();
    return { ...countBackupRows(context.database), photos: photoFileNames.length };
  },
  describeError(error) {
    if (!(error instanceof BackupError)) return undefined;
    const { title, message } = describeBackupError(error);
    return `${title}. ${message}`;
  },
});
