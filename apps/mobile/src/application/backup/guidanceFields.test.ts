import { buildBackupText, restoreBackupText } from '@test/backupBuilders';
import { getActiveExercise, getSlot, logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { TEST_START_TIME } from '@test/testTime';
import { readSessionsOnDate } from '@/data/sessionsByDate';
import { getLocalDate } from '@/domain/localDate';
import { changeSettings } from '../changeSettings';
import { saveExerciseNote } from '../exercises/saveExerciseNote';
import { saveSessionNote } from '../history/sessionCorrections';
import { dismissDeload } from '../program/dismissDeload';
import { logWarmupSet } from '../session/logWarmupSet';
import { finishSession, startSession } from '../session/sessionLifecycle';

const BARBELL_SETTINGS = { barWeightKg: 15, barWeightLb: 35, platesKg: [20, 0.5], platesLb: [55] };
const WARMUP_SET = { setIndex: 0, weightKg: 40, reps: 10 };

it('restores notes, warm-ups, a dismissed deload, and the bar and plates of both units', async () => {
  const text = await buildBackupText((context) => {
    changeSettings(context, BARBELL_SETTINGS);
    dismissDeload(context, getSlot(context).id);
    startSession(context, 'push');
    const { id, exerciseId, sessionId } = getActiveExercise(context);
    saveExerciseNote(context, exerciseId, 'seat 4');
    logWarmupSet(context, id, WARMUP_SET);
    logNextSet(context);
    finishSession(context, 'now');
    saveSessionNote(context, sessionId, 'Felt "strong"\n💪');
  });
  const restored = await createTestContext();

  await restoreBackupText(restored, text);

  expect(restored.store.getState().settings).toMatchObject(BARBELL_SETTINGS);
  expect(getSlot(restored)).toMatchObject({
    deloadDismissedAt: TEST_START_TIME,
    exercise: { note: 'seat 4' },
  });
  const [session] = readSessionsOnDate(restored.database, getLocalDate(TEST_START_TIME));
  expect(session?.note).toBe('Felt "strong"\n💪');
  expect(session?.exercises[0]?.warmupSets).toMatchObject([WARMUP_SET]);
});
