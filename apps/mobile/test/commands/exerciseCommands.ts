import fc from 'fast-check';
import { deleteCustomExercise } from '@/application/exercises/deleteCustomExercise';
import { saveCustomExercise } from '@/application/exercises/saveCustomExercise';
import { saveExerciseNote } from '@/application/exercises/saveExerciseNote';
import { readExercises } from '@/data/exercises';
import { createExerciseDraft, findNameError } from '@/domain/customExercise';
import { CATEGORIES, EQUIPMENT_TYPES, LOAD_TYPES, MUSCLES } from '@/domain/model';
import { createRecordArbitrary, textArbitrary } from './arbitraries';
import { listCustomExercises, listPickerIds } from './targets';

const FORM_FIELDS = {
  name: textArbitrary,
  category: fc.constantFrom(...CATEGORIES),
  muscles: fc.subarray([...MUSCLES]),
  equipment: fc.constantFrom(null, ...EQUIPMENT_TYPES),
  loadType: fc.constantFrom(...LOAD_TYPES),
  photoFileName: fc.constant(null),
  newPhotoBase64: fc.constantFrom(null, btoa('first photo'), btoa('second photo')),
};

function selectValidDrafts({ database }, drafts) {
  return drafts.filter((draft) => !findNameError(draft, readExercises(database)));
}

export const EXERCISE_COMMANDS = {
  createCustomExercise: {
    frequency: 3,
    input: createRecordArbitrary(FORM_FIELDS),
    listTargets: (context, fields) =>
      selectValidDrafts(context, [{ ...fields, id: context.services.createId() }]),
    run: (context, { target }) => saveCustomExercise(context, target),
  },
  editCustomExercise: {
    frequency: 3,
    input: createRecordArbitrary(FORM_FIELDS, { requiredKeys: [] }),
    listTargets: (context, fields) =>
      selectValidDrafts(
        context,
        listCustomExercises(context).map((row) => ({ ...createExerciseDraft(row), ...fields })),
      ),
    run: (context, { target }) => saveCustomExercise(context, target),
  },
  saveExerciseNote: {
    input: textArbitrary,
    listTargets: (context) => listPickerIds(context),
    run: (context, { target, input }) => saveExerciseNote(context, target, input),
  },
  deleteCustomExercise: {
    frequency: 2,
    listTargets: listCustomExercises,
    run: (context, { target }) => deleteCustomExercise(context, target.id),
  },
};
