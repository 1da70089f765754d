import { createTestContext } from '@test/createTestContext';
import { readExercises } from '@/data/exercises';
import { createExerciseMatcher } from '@/domain/csv/createExerciseMatcher';
import { describeExercise } from '@/domain/csv/describeExercise';
import { TRANSLATED_NAMES } from '@/domain/csv/translatedNames';
import type { Exercise } from '@/domain/model';

let exercises: Exercise[];
let matchExercise: ReturnType<typeof createExerciseMatcher>;

beforeAll(async () => {
  exercises = readExercises((await createTestContext()).database);
  matchExercise = createExerciseMatcher(exercises);
});

const findSlug = (name: string) => matchExercise({ name, origin: null })?.slug;

it.each([
  ['Bench Press (Barbell)', 'barbell-bench-press'],
  ['bench press', 'barbell-bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Squat (Smith Machine)', 'smith-squat'],
  ['Lateral Dumbbell Raises', 'dumbbell-lateral-raise'],
  ['Skullcrusher (Barbell)', 'skull-crusher'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['Press de Banca (Mancuerna)', 'dumbbell-bench-press'],
  ['Bankdrücken (Langhantel)', 'barbell-bench-press'],
])('matches %s to %s', (name, slug) => {
  expect(findSlug(name)).toBe(slug);
});

it.each([
  'Bench Press (Smith Machine)',
  'Deadlift (Dumbbell)',
  'Squat (Bodyweight)',
  'Chest Dip (Assisted)',
  'Crunch (Machine)',
  'Bicep Curl (Machine)',
  'Shoulder Press',
  'Press de Banca',
])('matches nothing to %s', (name) => {
  expect(findSlug(name)).toBeUndefined();
});

it('matches every catalog name and alias to its own exercise', () => {
  const mismatchedNames = exercises.flatMap(({ name, aliases, slug }) =>
    [name, ...aliases].filter((text) => findSlug(text) !== slug),
  );

  expect(mismatchedNames).toEqual([]);
});

it('translates only slugs of the catalog', () => {
  expect(exercises.map(({ slug }) => slug)).toEqual(
    expect.arrayContaining(Object.keys(TRANSLATED_NAMES)),
  );
});

it.each([
  ['Standing Leg Curls', { category: 'legs' }],
  ['Reverse Fly (Cable)', { category: 'pull', equipment: 'cable' }],
  ['Upright Row (Smith Machine)', { category: 'push', equipment: 'smithMachine' }],
  ['Lying Leg Raises', { category: 'core' }],
  ['Paralela Assistida', { loadType: 'assisted' }],
  ['Ring Dip (Weighted)', { loadType: 'bodyweight' }],
])('infers from the name %s %j', (name, expected) => {
  expect(describeExercise(name, () => '')).toMatchObject(expected);
});
