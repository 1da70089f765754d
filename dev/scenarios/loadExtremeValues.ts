import moment from 'moment';
import type { AppContext } from '@/application/AppContext';
import { changeSettings } from '@/application/changeSettings';
import { runTransaction } from '@/application/runTransaction';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import { insertExercise } from '@/data/exercises';
import { insertFinishedSessions } from '@/data/insertFinishedSessions';
import { readProgramSlots, updateProgramSlot } from '@/data/programSlots';
import { createIndices } from '@/domain/collections';
import { createExercise } from '@/domain/defaults';
import { NAME_LENGTH_RANGE, PLANNED_SETS_RANGE, WEIGHT_KG_RANGE } from '@/domain/limits';
import { getLocalDate } from '@/domain/localDate';
import type { ProgramSlot } from '@/domain/model';

const LONGEST_NAME =
  'Single-Arm Half-Kneeling Landmine Press with Chains and a Three-Second Eccentric'.slice(
    0,
    NAME_LENGTH_RANGE.max,
  );

/** Fills Push with the longest name, the most sets, the heaviest weight and each load type, in lb. */
export function loadExtremeValues(context: AppContext): void {
  const { database, services } = context;
  const now = services.getCurrentTime();
  const exercise = createExercise({ id: services.createId(), name: LONGEST_NAME, createdAt: now });
  const slotChanges: Partial<ProgramSlot>[] = [
    {
      exerciseId: exercise.id,
      sets: PLANNED_SETS_RANGE.max,
      repMin: 45,
      repMax: 50,
      weightKg: WEIGHT_KG_RANGE.max,
    },
    { exerciseId: getCatalogExerciseId('push-up') },
    { exerciseId: getCatalogExerciseId('chest-dip'), weightKg: 10 },
    { exerciseId: getCatalogExerciseId('assisted-pull-up'), weightKg: 30 },
    {
      exerciseId: getCatalogExerciseId('barbell-bench-press'),
      sets: 4,
      weightKg: WEIGHT_KG_RANGE.max,
    },
  ];

  runTransaction(context, () => {
    insertExercise(database, exercise);
    readProgramSlots(database, 'push').forEach((slot, index) => {
      const changes = slotChanges[index];
      if (changes) updateProgramSlot(database, slot.id, changes);
    });
    const exercises = readProgramSlots(database, 'push').map(
      ({ exerciseId, sets, repMin, weightKg }) => ({
        exerciseId,
        sets: createIndices(sets).map(() => ({ reps: repMin, weightKg, isWarmup: false })),
      }),
    );
    const startedAt = moment(now).subtract(1, 'day').toDate();
    const draft = {
      day: 'push' as const,
      startedAt,
      localDate: getLocalDate(startedAt),
      durationSec: 10_800,
      note: '',
      sourceFileId: null,
      exercises,
    };
    insertFinishedSessions(database, [draft], services.createId);
  });
  changeSettings(context, { unit: 'lb', hasRequestedAlertPermissions: true });
}
