import type { AppContext } from '@/application/AppContext';
import { saveCustomExercise } from '@/application/exercises/saveCustomExercise';
import { removeSlot } from '@/application/program/dayOperations';
import { finishSession, startSession } from '@/application/session/sessionLifecycle';
import { logSetEntry } from '@/application/session/setOperations';
import { readExercise } from '@/data/exercises';
import { readProgramSlots } from '@/data/programSlots';
import { createExerciseDraft, type ExerciseDraft } from '@/domain/customExercise';
import { createExercise } from '@/domain/defaults';
import type { Day, SetValues } from '@/domain/model';
import { getActiveSession } from './builders';

/** Names with quotation marks, SQL wildcards, kana, and the maximum of 80 characters. */
export const EDGE_CASE_NAMES = [
  `Müller's "21s"`,
  '100%_row',
  'ベンチ',
  'Half-Kneeling Single-Arm Cable Press with a Two-Second Pause and Slow Eccentrics',
];

/** Saves a new custom exercise, by default "Landmine Press", and returns its row. */
export async function addCustomExercise(context: AppContext, fields: Partial<ExerciseDraft> = {}) {
  const { createId, getCurrentTime } = context.services;
  const exercise = createExercise({
    id: createId(),
    name: 'Landmine Press',
    createdAt: getCurrentTime(),
  });
  await saveCustomExercise(context, { ...createExerciseDraft(exercise), ...fields });
  return readExercise(context.database, exercise.id);
}

/** Logs `sets` of `exerciseId`, which must be in Push, in a new session and finishes it. */
export function completePushSession(context: AppContext, exerciseId: string, sets: SetValues[]) {
  startSession(context, 'push');
  const row = getActiveSession(context).exercises.find(
    (exercise) => exercise.exerciseId === exerciseId,
  );
  if (!row) throw new Error(`The day "push" has no slot with exerciseId ${exerciseId}`);
  sets.forEach((values, setIndex) => logSetEntry(context, row.id, setIndex, values));
  finishSession(context, 'now');
}

export function clearDay(context: AppContext, day: Day) {
  for (const { id } of readProgramSlots(context.database, day)) removeSlot(context, id);
}

export function getPushNames({ database }: Pick<AppContext, 'database'>) {
  return readProgramSlots(database, 'push').map(({ exercise }) => exercise.name);
}
