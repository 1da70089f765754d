import { createTestContext } from '@test/createTestContext';
import { readBackup } from '@/application/backup/readBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { countBackupRows } from '@/data/backup/backupTables';
import { BackupError } from '@/domain/backup/BackupError';
import { describeBackupError } from '@/i18n/describeBackupError';
import { exitWithUsage, runFileCheck } from '../runFileCheck';

const [fileArgument, ...extraArguments] = process.argv.slice(2);
if (!fileArgument || extraArguments.length > 0) exitWithUsage('npm run -s backup:check -- FILE');

void runFileCheck({
  fileArgument,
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
