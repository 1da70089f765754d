import moment from 'moment';
import type { AppContext } from '@/application/AppContext';
import { runTransaction } from '@/application/runTransaction';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { insertExercise } from '@/data/exercises';
import { insertFinishedSessions, type FinishedSessionDraft } from '@/data/insertFinishedSessions';
import { createIndices } from '@/domain/collections';
import { createExercise } from '@/domain/defaults';
import { getLocalDate } from '@/domain/localDate';
import { loadHistory } from './loadHistory';
import type { Scenarios } from './Scenario';
import { listDailyStartTimes } from './startTimes';

const createWorkingSet = (weightKg: number, reps: number) => ({ weightKg, reps, isWarmup: false });
const createWarmupSet = (weightKg: number, reps: number) => ({ weightKg, reps, isWarmup: true });

/**
 * Adds two sessions today to a short history: a Push with a note, warm-up sets, a deleted exercise,
 * 20 sets of one exercise and no duration, and a Pull with a single set.
 */
function loadIrregularSessions(context: AppContext): void {
  const { database, services } = context;
  const now = services.getCurrentTime();
  const deletedExercise = createExercise({
    id: services.createId(),
    name: 'Viking Press',
    createdAt: now,
    deletedAt: now,
  });
  const sharedFields = { localDate: getLocalDate(now), sourceFileId: null };
  const drafts: FinishedSessionDraft[] = [
    {
      ...sharedFields,
      day: 'push',
      startedAt: moment(now).startOf('day').hour(7).toDate(),
      durationSec: null,
      note: 'Hotel gym, slept five hours. Left shoulder felt tight on the second set, so I backed off and finished with push-ups.',
      exercises: [
        {
          exerciseId: getCatalogExerciseId('barbell-bench-press'),
          sets: [
            createWarmupSet(20, 10),
            createWarmupSet(60, 5),
            createWorkingSet(100, 3),
            createWorkingSet(95, 10),
            createWorkingSet(82.5, 8),
            createWorkingSet(72.5, 12),
          ],
        },
        { exerciseId: deletedExercise.id, sets: [createWorkingSet(40, 10)] },
        { exerciseId: getCatalogExerciseId('overhead-press'), sets: [createWarmupSet(20, 8)] },
        {
          exerciseId: getCatalogExerciseId('push-up'),
          sets: createIndices(20).map((index) => createWorkingSet(0, 20 - index)),
        },
      ],
    },
    {
      ...sharedFields,
      day: 'pull',
      startedAt: moment(now).startOf('day').hour(12).toDate(),
      durationSec: 300,
      note: '',
      exercises: [{ exerciseId: getCatalogExerciseId('pull-up'), sets: [createWorkingSet(0, 12)] }],
    },
  ];

  loadHistory(context, listDailyStartTimes(now, 6));
  runTransaction(context, () => {
    insertExercise(database, deletedExercise);
    insertFinishedSessions(database, drafts, services.createId);
  });
}

export const JOURNAL_SCENARIOS: Scenarios = { 'irregular-sessions': loadIrregularSessions };
