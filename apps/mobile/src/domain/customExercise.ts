import { z } from 'zod';
import { getNameKey } from './exerciseName';
import { countCharacters, NAME_LENGTH_RANGE } from './limits';
import type { Equipment, Exercise, LoadType } from './model';

/** The values of the custom exercise form. */
export type ExerciseDraft = Pick<
  Exercise,
  'id' | 'name' | 'category' | 'muscles' | 'equipment' | 'loadType' | 'photoFileName'
> & {
  /** A JPEG that replaces `photoFileName` on save. */
  newPhotoBase64: string | null;
};

export type NameError =
  | { kind: 'blank' }
  | { kind: 'tooLong'; characterCount: number }
  | { kind: 'duplicate'; existingName: string };

/** Whitespace, control characters and the zero-width space, which pasted text can contain. */
const BLANK_CHARACTERS = /[\s\p{Cc}\u200b]+/gu;

const NAME_SCHEMA = z
  .string()
  .normalize('NFC')
  .overwrite((text) => text.replace(BLANK_CHARACTERS, ' '))
  .trim();

/** Returns typed `text` as it is stored: trimmed, with one space between words. */
export function parseName(text: string): string {
  return NAME_SCHEMA.parse(text);
}

export function createExerciseDraft(exercise: Exercise): ExerciseDraft {
  const { id, name, category, muscles, equipment, loadType, photoFileName } = exercise;
  return { id, name, category, muscles, equipment, loadType, photoFileName, newPhotoBase64: null };
}

type LoadValues = Pick<ExerciseDraft, 'equipment' | 'loadType'>;

function getDefaultLoadType(equipment: Equipment | null): LoadType {
  return equipment === 'bodyweight' ? 'bodyweight' : 'external';
}

/** Returns `values` with `equipment`. A default `loadType` becomes the default of `equipment`. */
export function setEquipment(values: LoadValues, equipment: Equipment | null): LoadValues {
  const isDefault = values.loadType === getDefaultLoadType(values.equipment);
  return { equipment, loadType: isDefault ? getDefaultLoadType(equipment) : values.loadType };
}

/** Validates the name of `draft` against `storedExercises`. A deleted exercise's name is available. */
export function findNameError(
  draft: Pick<ExerciseDraft, 'id' | 'name'>,
  storedExercises: Exercise[],
): NameError | undefined {
  const name = parseName(draft.name);
  const characterCount = countCharacters(name);
  if (characterCount < NAME_LENGTH_RANGE.min) return { kind: 'blank' };
  if (characterCount > NAME_LENGTH_RANGE.max) return { kind: 'tooLong', characterCount };

  const key = getNameKey(name);
  const matches = storedExercises.filter(
    (exercise) => !exercise.deletedAt && getNameKey(exercise.name) === key,
  );
  // An exercise keeps its name when a later catalog adds an entry with the same one.
  if (matches.some(({ id }) => id === draft.id)) return undefined;
  return matches[0] && { kind: 'duplicate', existingName: matches[0].name };
}
