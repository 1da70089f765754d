import fc from 'fast-check';
import { addAlternative, removeAlternative } from '@/application/program/alternativeOperations';
import { changeSlot } from '@/application/program/changeSlot';
import {
  addSlot,
  moveSlot,
  removeSlot,
  resetDay,
  restoreSlot,
} from '@/application/program/dayOperations';
import { dismissDeload } from '@/application/program/dismissDeload';
import { swapExercise } from '@/application/program/swapExercise';
import { findProgramSlot } from '@/data/programSlots';
import {
  createRecordArbitrary,
  dayArbitrary,
  prescriptionChangeArbitrary,
  weightKgArbitrary,
} from './arbitraries';
import { listDaySlots, listPickerIds, listSlots } from './targets';

const listDayExerciseIds = (context, day) =>
  listDaySlots(context, day).map(({ exerciseId }) => exerciseId);

function listAlternatives(context, day) {
  return listDaySlots(context, day).flatMap(({ id, alternativeIds }) =>
    alternativeIds.map((exerciseId, index) => ({ slotId: id, exerciseId, index })),
  );
}

export const PROGRAM_COMMANDS = {
  addSlot: {
    frequency: 2,
    input: dayArbitrary,
    listTargets: (context, day) => listPickerIds(context, listDayExerciseIds(context, day)),
    run: (context, { target, input }) => addSlot(context, input, target),
  },
  removeSlot: {
    frequency: 3,
    input: dayArbitrary,
    listTargets: listDaySlots,
    run: (context, { target }) => removeSlot(context, target.id),
    updateModel: ({ model }, { target }) => model.removedSlots.push(target),
  },
  restoreSlot: {
    frequency: 3,
    listTargets: ({ model }) => model.removedSlots.slice(-1),
    run: (context, { target }) => restoreSlot(context, target),
    updateModel: ({ model }) => model.removedSlots.pop(),
  },
  moveSlot: {
    input: dayArbitrary,
    listTargets(context, day) {
      const slots = listDaySlots(context, day);
      return slots.flatMap(({ id }) => slots.map(({ position }) => ({ id, position })));
    },
    run: (context, { target }) => moveSlot(context, target.id, target.position),
  },
  // A suggested increase is applied and undone with a change of `weightKg`.
  changeSlot: {
    frequency: 3,
    input: fc.oneof(
      prescriptionChangeArbitrary,
      createRecordArbitrary({ weightKg: weightKgArbitrary }),
    ),
    listTargets: listSlots,
    run: (context, { target, input }) => changeSlot(context, target.id, input),
  },
  dismissDeload: {
    listTargets: listSlots,
    run: (context, { target }) => dismissDeload(context, target.id),
  },
  resetDay: { input: dayArbitrary, run: (context, { input }) => resetDay(context, input) },
  swapExercise: {
    frequency: 2,
    input: dayArbitrary,
    listTargets(context, day) {
      const disabledIds = listDayExerciseIds(context, day);
      return listAlternatives(context, day).filter(
        ({ exerciseId }) => !disabledIds.includes(exerciseId),
      );
    },
    run: (context, { target }) => swapExercise(context, target.slotId, target.exerciseId),
  },
  addAlternative: {
    frequency: 2,
    input: dayArbitrary,
    listTargets(context, day) {
      const exerciseIds = listPickerIds(context);
      return listDaySlots(context, day).flatMap((slot) =>
        exerciseIds
          .filter((id) => id !== slot.exerciseId && !slot.alternativeIds.includes(id))
          .map((exerciseId) => ({ slotId: slot.id, exerciseId })),
      );
    },
    run: (context, { target }) => addAlternative(context, target.slotId, target.exerciseId),
  },
  removeAlternative: {
    frequency: 2,
    input: dayArbitrary,
    listTargets: listAlternatives,
    run: (context, { target }) => removeAlternative(context, target.slotId, target.exerciseId),
    updateModel: ({ model }, { target }) => model.removedAlternatives.push(target),
  },
  restoreAlternative: {
    frequency: 2,
    listTargets: ({ model, database }) =>
      model.removedAlternatives.slice(-1).filter(({ slotId }) => findProgramSlot(database, slotId)),
    run: (context, { target }) =>
      addAlternative(context, target.slotId, target.exerciseId, target.index),
    updateModel: ({ model }) => model.removedAlternatives.pop(),
  },
};
