import {
  backUpToDrive,
  readDriveBackup,
  signInToDrive,
  signOutOfDrive,
} from '@/application/backup/driveOperations';
import { readSnapshot } from '@/application/backup/readBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { createBackup } from '@/application/backup/writeBackup';
import { restoreBackupText } from '../backupBuilders';

const isSignedIn = ({ store }) => store.getState().settings.backupProvider === 'drive';

const listDriveFiles = ({ services }) =>
  [...services.cloudDrive.backupStore.filesById.values()].map((file) => file.metadata);

function restoreModelSets(model, sets) {
  model.snapshotSets = model.sets;
  model.sets = sets;
}

export const BACKUP_COMMANDS = {
  saveBackupFile: {
    frequency: 2,
    run: (context) => createBackup(context),
    updateModel: ({ model }, { result }) =>
      model.backupFiles.push({ text: result.chunks.join(''), sets: model.sets }),
  },
  restoreBackupFile: {
    frequency: 2,
    listTargets: ({ model }) => model.backupFiles,
    run: (context, { target }) => restoreBackupText(context, target.text),
    updateModel: ({ model }, { target }) => restoreModelSets(model, target.sets),
  },
  undoRestore: {
    frequency: 4,
    listTargets: ({ model }) => (model.snapshotSets ? [model.snapshotSets] : []),
    run: async (context) => restoreBackup(context, await readSnapshot(context)),
    updateModel: ({ model }, { target }) => restoreModelSets(model, target),
  },
  toggleDriveSignIn: {
    frequency: 2,
    run: (context) => (isSignedIn(context) ? signOutOfDrive(context) : signInToDrive(context)),
  },
  backUpToDrive: {
    frequency: 4,
    listTargets: (context) => (isSignedIn(context) ? [context.services.cloudDrive] : []),
    run: (context) => backUpToDrive(context),
    updateModel: (context) =>
      context.model.setsByDriveBackupId.set(listDriveFiles(context).at(-1).id, context.model.sets),
  },
  restoreDriveBackup: {
    frequency: 4,
    listTargets: (context) =>
      isSignedIn(context)
        ? listDriveFiles(context).filter(({ id }) => context.model.setsByDriveBackupId.has(id))
        : [],
    run: async (context, { target }) =>
      restoreBackup(context, await readDriveBackup(context, target)),
    updateModel: ({ model }, { target }) =>
      restoreModelSets(model, model.setsByDriveBackupId.get(target.id)),
  },
};
