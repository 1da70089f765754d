import {
  addExerciseWithPhoto,
  addPersonalData,
  buildBackupText,
  dumpStorage,
  readBackupText,
  readFixtureText,
  restoreBackupText,
} from '@test/backupBuilders';
import { BENCH_PRESS, getActiveSession, getSlot, logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { CATALOG } from '@/data/catalog/catalog';
import { readExercises, updateExercise } from '@/data/exercises';
import { NO_REST } from '@/domain/restTimer';
import { changeSettings } from '../changeSettings';
import { startSession } from '../session/sessionLifecycle';
import { readSnapshot } from './readBackup';
import { restoreBackup } from './restoreBackup';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await addPersonalData(context);
});

const undoRestore = async () => restoreBackup(context, await readSnapshot(context));

it('adds the catalog exercises that the backup lacks', async () => {
  await restoreBackupText(context, readFixtureText());

  expect(readExercises(context.database).filter(({ slug }) => slug)).toHaveLength(CATALOG.length);
});

it('corrects a catalog exercise and keeps its note', async () => {
  const text = await buildBackupText((source) =>
    updateExercise(source.database, getSlot(source).exerciseId, { name: 'Old', note: 'Grip wide' }),
  );

  await restoreBackupText(context, text);

  expect(getSlot(context, BENCH_PRESS).exercise).toMatchObject({
    name: 'Bench Press',
    note: 'Grip wide',
  });
});

it('keeps the sign-in and the permission state of the device', async () => {
  const deviceSettings = { backupProvider: 'drive', hasRequestedAlertPermissions: true };
  changeSettings(context, deviceSettings);

  await restoreBackupText(context, readFixtureText());

  expect(context.store.getState().settings).toMatchObject(deviceSettings);
});

it('restores an active session without its rest timer', async () => {
  const text = await buildBackupText((source) => {
    startSession(source, 'push');
    logNextSet(source);
  });

  await restoreBackupText(context, text);

  expect(getActiveSession(context)).toMatchObject({ workingSetCount: 1, ...NO_REST });
});

it('stores a photo under a new name when its name is in use for other bytes', async () => {
  const fields = { name: 'Yoke', photoFileName: 'a.jpg' };
  await addExerciseWithPhoto(context, fields, 'old');
  const text = await buildBackupText((source) => addExerciseWithPhoto(source, fields, 'new'));

  await restoreBackupText(context, text);

  const { photoFileName } = readExercises(context.database).find(({ name }) => name === 'Yoke');
  expect(dumpStorage(context).photos).toEqual({ [photoFileName]: btoa('new') });
});

it('undoes a restore, photos included', async () => {
  const storageBefore = dumpStorage(context);
  await restoreBackupText(context, readFixtureText());

  await undoRestore();

  expect(dumpStorage(context)).toEqual(storageBefore);
});

it('undoes an undo', async () => {
  await restoreBackupText(context, readFixtureText());
  const storageBefore = dumpStorage(context);
  await undoRestore();

  await undoRestore();

  expect(dumpStorage(context)).toEqual(storageBefore);
});

describe('an injected failure', () => {
  /** Each function makes `onCall` run with every call of one kind. */
  const CALL_HOOKS = {
    'SQL statement': (onCall) => (context.services.connection.onExecute = onCall),
    'photo write': (onCall) => interceptMethod(context.services.photoStore, 'writeBase64', onCall),
    'snapshot write': (onCall) =>
      interceptMethod(context.services.snapshotStore, 'appendToDraft', onCall),
  };

  /** The failure follows the write, so a leftover file is detected too. */
  function interceptMethod(store, methodName, onCall) {
    const originalMethod = store[methodName];
    store[methodName] = (...args) => originalMethod(...args).then(onCall);
  }

  const serializeState = async () =>
    JSON.stringify([
      dumpStorage(context),
      context.store.getState(),
      await context.services.snapshotStore.readSnapshot(),
    ]);

  it.each(Object.keys(CALL_HOOKS))(
    'at any %s leaves the data, the photos and the snapshot',
    async (callKind) => {
      await restoreBackupText(context, await buildBackupText());
      const backup = await readBackupText(readFixtureText());
      const stateBefore = await serializeState();
      let callsUntilFailure = -1;
      CALL_HOOKS[callKind](() => {
        if (callsUntilFailure-- === 0) throw new Error('Injected failure');
      });

      let failureCount = 0;
      for (;;) {
        callsUntilFailure = failureCount;
        const isRestored = await restoreBackup(context, backup).then(
          () => true,
          () => false,
        );
        if (isRestored) break;
        failureCount++;
        expect(await serializeState()).toBe(stateBefore);
      }

      expect(failureCount).toBeGreaterThan(0);
    },
  );
});
