import { createTestContext } from '@test/createTestContext';
import { BackupError } from '@/domain/backup/BackupError';
import { createIndices } from '@/domain/collections';
import { backUpToDrive, listDriveBackups, signInToDrive, signOutOfDrive } from './driveOperations';

const UPLOADED_NAME = 'ppl-backup-20270122T170000Z.json';

let context;
let backupStore;

beforeEach(async () => {
  context = await createTestContext();
  backupStore = context.services.cloudDrive.backupStore;
  await signInToDrive(context);
});

const getSettings = () => context.store.getState().settings;
const listFileNames = async () => (await backupStore.list()).map(({ name }) => name);

/** Returns the names, newest first. */
function addEarlierBackups(count) {
  return createIndices(count).map(
    (index) =>
      backupStore.addFile(`ppl-backup-${index}.json`, '{}', new Date(2026 - index, 0)).name,
  );
}

it('records the time of a backup', async () => {
  await backUpToDrive(context);

  expect(getSettings().lastBackupAt).toEqual(new Date());
});

it('does not back up when signed out', async () => {
  await signOutOfDrive(context);

  await expect(backUpToDrive(context)).rejects.toMatchObject({ reason: 'signInRequired' });
});

it('keeps the newest 10 backups', async () => {
  const earlierNames = addEarlierBackups(12);

  await backUpToDrive(context);

  expect(await listFileNames()).toEqual([UPLOADED_NAME, ...earlierNames.slice(0, 9)]);
});

it('never deletes a file that is not a backup', async () => {
  backupStore.addFile('other.json', '{}', new Date(0));
  addEarlierBackups(10);

  await backUpToDrive(context);

  expect(await listFileNames()).toContain('other.json');
});

it('deletes nothing after a failed upload', async () => {
  const earlierNames = addEarlierBackups(12);
  jest.spyOn(backupStore, 'put').mockRejectedValue(new BackupError('driveFull', 'Quota exceeded'));

  await expect(backUpToDrive(context)).rejects.toMatchObject({ reason: 'driveFull' });

  expect(await listFileNames()).toEqual(earlierNames);
});

it('succeeds although pruning fails', async () => {
  addEarlierBackups(10);
  jest.spyOn(backupStore, 'remove').mockRejectedValue(new BackupError('offline', 'Timeout'));

  await backUpToDrive(context);

  expect(await listFileNames()).toHaveLength(11);
});

it.each([
  ['offline', 'drive'],
  ['refused', 'drive'],
  ['unavailable', 'drive'],
  ['signInRequired', 'none'],
])('after the failure %s has backupProvider "%s"', async (reason, expectedProvider) => {
  backupStore.behavior.errorReason = reason;

  await expect(listDriveBackups(context)).rejects.toMatchObject({ reason });

  expect(getSettings().backupProvider).toBe(expectedProvider);
});
