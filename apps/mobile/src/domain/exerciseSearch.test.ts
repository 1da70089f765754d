import { EDGE_CASE_NAMES } from '@test/programBuilders';
import { CATALOG } from '@/data/catalog/catalog';
import { createExercise } from './defaults';
import { createSearchEntry, NO_FILTERS, searchExercises } from './exerciseSearch';

const CUSTOM_NAMES = [...EDGE_CASE_NAMES, 'Schrägbankdrücken', 'OHP'];

const ENTRIES = [...CATALOG, ...CUSTOM_NAMES.map((name) => ({ name }))]
  .map((fields) => createExercise({ ...fields, id: fields.name, createdAt: new Date(0) }))
  .map((exercise) => createSearchEntry(exercise, exercise.muscles.join(' ')));

function searchNames(query, filters = NO_FILTERS) {
  return searchExercises(ENTRIES, query, filters).map((exercise) => exercise.name);
}

it.each([
  ['pullup', 'Pull-Up'],
  ['pull ups', 'Pull-Up'],
  ['pushups', 'Push-Up'],
  ['rdl', 'Romanian Deadlift'],
  ['DEADLIFT', 'Deadlift'],
  ['press incline', 'Incline Dumbbell Press'],
  ['lat pull down', 'Lat Pulldown'],
  ['db curls', 'Dumbbell Curl'],
  ['crunches', 'Crunch'],
  ['lateral raises', 'Lateral Raise'],
  ['muller', `Müller's "21s"`],
  ['drucken', 'Schrägbankdrücken'],
])('ranks first for "%s" the exercise %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it.each(EDGE_CASE_NAMES)('finds only %s by its full name', (name) => {
  expect(searchNames(name)).toEqual([name]);
});

it('keeps each exercise in the results while its name is typed', () => {
  const missedPrefixes = CATALOG.flatMap(({ name }) =>
    [1, 3, name.length - 1]
      .map((length) => name.slice(0, length))
      .filter((prefix) => !searchNames(prefix).includes(name)),
  );

  expect(missedPrefixes).toEqual([]);
});

it('ranks an equal name above an equal alias', () => {
  expect(searchNames('ohp').slice(0, 2)).toEqual(['OHP', 'Overhead Press']);
});

it('treats a percent sign as text', () => {
  expect(searchNames('%')).toEqual(['100%_row']);
});

it('finds an exercise by its keywords', () => {
  expect(searchNames('quads')).toContain('Leg Press');
});

it('applies both filters together with the query', () => {
  expect(searchNames('fly', { muscle: 'chest', equipment: 'cable' })).toEqual(['Cable Fly']);
});
