// Assertions that hold after any command.
import { calculateNextWeightKg, pickPrescription } from '@/domain/activeExercise';
import { createIndices } from '@/domain/collections';
import { calculateSessionTotals, deriveSessionExerciseFields } from '@/domain/totals';

export function expectContiguousPositions(rows) {
  expect(rows.map((row) => row.position)).toEqual(createIndices(rows.length));
}

export function expectCurrentTotals(session) {
  const exercises = session.exercises.map(({ workingSets, exercise }) =>
    deriveSessionExerciseFields(session, workingSets, exercise.loadType),
  );
  expect(session).toMatchObject({ ...calculateSessionTotals(exercises), exercises });
}

/** Expects one row per slot, in order, which has the slot's values unless it is a substitute. */
export function expectSessionToFollowSlots(session, slots) {
  const daySlots = slots.filter(({ day }) => day === session.day);
  const expectedSlots = session.exercises
    .filter(({ slotId }) => slotId !== null)
    .map((row) =>
      row.isTodayOnly
        ? { id: row.slotId }
        : {
            ...pickPrescription(row),
            id: row.slotId,
            exerciseId: row.exerciseId,
            weightKg: calculateNextWeightKg(row),
          },
    );
  expect(daySlots).toMatchObject(expectedSlots);
}
