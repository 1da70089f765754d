import {
  CATEGORIES,
  EQUIPMENT_TYPES,
  LOAD_TYPES,
  MUSCLES,
  type Exercise,
  type LoadType,
} from '../model';
import { parseEnum } from './cellValues';
import type { CellGetter } from './csvFormats';
import { getTerms } from './exerciseTerms';
import { inferCategory } from './inferCategory';

export const EXERCISE_ORIGINS = ['catalog', 'custom', 'deleted'] as const;
type ExerciseOrigin = (typeof EXERCISE_ORIGINS)[number];

type ExerciseDescription = Pick<
  Exercise,
  'name' | 'category' | 'equipment' | 'muscles' | 'secondaryMuscles'
> & {
  /** Null when neither a column nor the name tells. */
  loadType: LoadType | null;
};

/** An exercise as a file names it. */
export type CsvExercise = ExerciseDescription & {
  /** Unique within the file. */
  key: string;
  /** Only Trisplit's export states it. */
  origin: ExerciseOrigin | null;
};

const ASSISTED_PATTERN =
  /\b(ass?ist|unterstutz|geassisteerd|wspomag|destekli)|ассист|поддержк|гравитрон|アシスト|어시스트|辅助|輔助/;
const BODYWEIGHT_PATTERN = /\b(weighted|pullup|chinup|pushup|situp|dip|dominada|peso anadido)\b/;

function inferLoadType(terms: string[], equipment: Exercise['equipment']): LoadType | null {
  const text = terms.join(' ');
  if (ASSISTED_PATTERN.test(text)) return 'assisted';
  if (equipment) return equipment === 'bodyweight' ? 'bodyweight' : 'external';
  return BODYWEIGHT_PATTERN.test(text) ? 'bodyweight' : null;
}

function inferEquipment(terms: string[]): Exercise['equipment'] {
  if (terms.includes('smithMachine')) return 'smithMachine';
  return EQUIPMENT_TYPES.find((equipment) => terms.includes(equipment)) ?? null;
}

const parseMuscles = (text: string) =>
  text.split(/\s+/).flatMap((word) => parseEnum(word, MUSCLES) ?? []);

/** Describes the exercise `name` from the cells of its first row and, where they are silent, its name. */
export function describeExercise(name: string, getCell: CellGetter): ExerciseDescription {
  const terms = getTerms(name);
  const categoryText = getCell('category');
  const statedLoadType = parseEnum(getCell('loadType'), LOAD_TYPES);
  // A file that states the load type also states the equipment, and leaves it empty for none.
  const equipment = statedLoadType
    ? (parseEnum(getCell('equipment'), EQUIPMENT_TYPES) ?? null)
    : inferEquipment(terms);
  return {
    name,
    category:
      parseEnum(categoryText, CATEGORIES) ??
      inferCategory(categoryText) ??
      inferCategory(name) ??
      'none',
    equipment,
    loadType: statedLoadType ?? inferLoadType(terms, equipment),
    muscles: parseMuscles(getCell('muscles') || categoryText),
    secondaryMuscles: parseMuscles(getCell('secondaryMuscles')),
  };
}

export function getExerciseOrigin({ isCustom, deletedAt }: Exercise): ExerciseOrigin {
  if (deletedAt) return 'deleted';
  return isCustom ? 'custom' : 'catalog';
}
