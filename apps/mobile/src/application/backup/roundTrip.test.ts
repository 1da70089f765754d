import { dumpStorage, restoreBackupText } from '@test/backupBuilders';
import { createTestContext } from '@test/createTestContext';
import { operationSequence, runOperations } from '@test/randomOperations';
import fc from 'fast-check';
import { changeSettings } from '../changeSettings';
import { skipRest } from '../rest/restOperations';
import { createBackup } from './writeBackup';

it('restores any reachable state into a fresh install equal to the original', async () => {
  const property = fc.asyncProperty(operationSequence, async (operations) => {
    const [original, restored] = [await createTestContext(), await createTestContext()];
    await runOperations(original, operations);

    const { chunks, exportedAt } = await createBackup(original);
    await restoreBackupText(restored, chunks.join(''));

    // A restore cancels the rest timer, and its backup becomes the last one.
    if (original.store.getState().activeSession) skipRest(original);
    changeSettings(original, { lastBackupAt: exportedAt });
    expect(dumpStorage(restored)).toEqual(dumpStorage(original));
  });
  await fc.assert(property, { numRuns: 12 });
});
