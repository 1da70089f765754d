import {
  CATEGORIES,
  EQUIPMENT_TYPES,
  LOAD_TYPES,
  MUSCLES,
  type Category,
  type Exercise,
  type LoadType,
} from '../model';
import { parseEnum } from './cellValues';
import type { CsvField } from './csvFormats';
import { getTerms } from './exerciseTerms';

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

/**
 * Word beginnings of movements and muscle groups in English, Spanish, Portuguese, German, French
 * and Italian. The first rule that matches decides, so a leg curl is not pull.
 */
const CATEGORY_RULES: [Category, RegExp][] = [
  ['none', /\b(cardio|stretch|rowing|snatch|clean)/],
  [
    'core',
    /\b(ab\b|abdom|core|crunch|situp|plan[kc]|twist|oblique|(leg|knee) raise|toe|bauch|levantamiento (pierna|rodilla)|elevacao perna|beinheben)/,
  ],
  ['push', /\b(tricep|trizep|tricip|upright|skullcrusher)/],
  [
    'legs',
    /\b(leg\b|squat|lunge|cal[fv]|glut|hip\b|hamstring|quad|a[bd]du[ck]|stepup|romanian|rdl|tib|pierna|sentadilla|zancada|gemelo|cadera|perna|agachamento|afundo|panturrilha|cadeira|flexora|pelvica|bein|kniebeug|waden|ausfall|jambe|fente|mollet|cuisse|affond|polpacc)/,
  ],
  [
    'pull',
    /\b(back\b|bicep|bizep|bicip|forearm|row\b|pull|chinup|curl|shrug|lat\b|trap|rear|reverse.*(fly|pec)|deadlift|remo\b|jalon|dominada|muerto|remada|puxada|rosca|terra|ruder|latzug|klimmz|kreuzheb|tirage|traction|rematore|trazion|stacco)/,
  ],
  [
    'push',
    /\b(chest|shoulder|press|push|bench|dip\b|fly|pec|crossover|(lateral|front|side).*raise|jerk|pecho|hombro|apertura|fondo|flexion|supino|desenvolvimento|crucifixo|eleva\w* lateral|brust|schulter|\w*drucken|seitheben|developpe|ecarte|pompe|panca|alzate)/,
  ],
];

const ASSISTED_PATTERN =
  /\b(ass?ist|unterstutz|geassisteerd|wspomag|destekli)|ассист|поддержк|гравитрон|アシスト|어시스트|辅助|輔助/;
const BODYWEIGHT_PATTERN = /\b(weighted|pullup|chinup|pushup|situp|dip|dominada|peso anadido)\b/;

function inferCategory(text: string): Category | undefined {
  const terms = getTerms(text).join(' ');
  return CATEGORY_RULES.find(([, pattern]) => pattern.test(terms))?.[0];
}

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
export function describeExercise(
  name: string,
  getCell: (field: CsvField) => string,
): ExerciseDescription {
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
