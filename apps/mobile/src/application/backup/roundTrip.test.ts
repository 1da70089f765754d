import { dumpStorage, restoreBackupText } from '@test/backupBuilders';
import { APP_COMMANDS } from '@test/commands/appCommands';
import { createStepArbitrary, runSteps } from '@test/commands/steps';
import { createTestContext } from '@test/createTestContext';
import fc from 'fast-check';
import { changeSettings } from '../changeSettings';
import { skipRest } from '../rest/restOperations';
import { createBackup } from './writeBackup';

it('restores any reachable state into a fresh install equal to the original', async () => {
  const stepsArbitrary = fc.array(createStepArbitrary(APP_COMMANDS), {
    minLength: 25,
    maxLength: 40,
  });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const [original, restored] = [await createTestContext(), await createTestContext()];
    await runSteps(original, APP_COMMANDS, steps);

    const { chunks, exportedAt } = await createBackup(original);
    await restoreBackupText(restored, chunks.join(''));

    // A restore cancels the rest timer, does not sign in, and makes its backup the last one.
    if (original.store.getState().activeSession) skipRest(original);
    changeSettings(original, { backupProvider: 'none', lastBackupAt: exportedAt });
    expect(dumpStorage(restored)).toEqual(dumpStorage(original));
  });
  await fc.assert(property, { numRuns: 6 });
});
