import { addFinishedSession, BENCH_PRESS, configureSlot, getSlot } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { DAYS } from '@/domain/model';
import { readExercise, updateExercise } from '../exercises';
import { readPreviousSets } from '../setEntries';
import { applyCatalog } from './applyCatalog';
import { CATALOG, getCatalogExerciseId } from './catalog';
import { createDefaultSlots } from './defaultProgram';

const listSlugsWhere = (predicate) => CATALOG.filter(predicate).map(({ slug }) => slug);

describe('entries', () => {
  it.each(['slug', 'name'])('has 84 entries with a distinct %s', (field) => {
    expect(CATALOG).toHaveLength(84);
    expect(new Set(CATALOG.map((entry) => entry[field].toLowerCase())).size).toBe(84);
  });

  it('gives every entry three to five steps', () => {
    expect(listSlugsWhere(({ instructionSteps: { length } }) => length < 3 || length > 5)).toEqual(
      [],
    );
  });

  it('gives every entry a primary muscle', () => {
    expect(listSlugsWhere(({ muscles }) => muscles.length === 0)).toEqual([]);
  });

  it('lists no muscle as both primary and secondary', () => {
    expect(
      listSlugsWhere(({ muscles, secondaryMuscles }) =>
        muscles.some((muscle) => secondaryMuscles.includes(muscle)),
      ),
    ).toEqual([]);
  });

  it('gives an entry either no remote image or two PNG images', () => {
    expect(
      listSlugsWhere(
        ({ remoteImagePaths }) => !/^(\S+\.png \S+\.png)?$/.test(remoteImagePaths.join(' ')),
      ),
    ).toEqual([]);
  });
});

describe.each(DAYS)('default alternatives of %s', (day) => {
  const slots = createDefaultSlots(day, () => 'id');
  const referencedIds = slots.flatMap((slot) => [slot.exerciseId, ...slot.alternativeIds]);

  it('gives every slot two', () => {
    expect(slots.map((slot) => slot.alternativeIds.length)).toEqual(Array(6).fill(2));
  });

  it('references only catalog entries of the day', () => {
    const dayIds = listSlugsWhere(({ category }) => category === day).map(getCatalogExerciseId);

    expect(dayIds).toEqual(expect.arrayContaining(referencedIds));
  });

  it('references no entry twice', () => {
    expect(new Set(referencedIds).size).toBe(referencedIds.length);
  });
});

describe('a catalog update', () => {
  const benchPressId = getCatalogExerciseId(BENCH_PRESS);
  const benchPressEntry = CATALOG.find(({ slug }) => slug === BENCH_PRESS);

  function applyUpdate({ database }) {
    const entries = [
      { ...benchPressEntry, instructionSteps: ['Corrected step.'] },
      { ...benchPressEntry, slug: 'pin-press', name: 'Pin Press' },
    ];
    applyCatalog(database, entries, new Date());
  }

  it('corrects an existing entry', async () => {
    const context = await createTestContext();

    applyUpdate(context);

    expect(readExercise(context.database, benchPressId).instructionSteps).toEqual([
      'Corrected step.',
    ]);
  });

  it('adds a new entry', async () => {
    const context = await createTestContext();

    applyUpdate(context);

    expect(readExercise(context.database, getCatalogExerciseId('pin-press')).name).toBe(
      'Pin Press',
    );
  });

  it('keeps the note, known weight, slot and history of a corrected entry', async () => {
    const context = await createTestContext();
    const exerciseEdits = { note: 'Rack height 7', lastWeightKg: 80, lastIncrementKg: 1.25 };
    const slotEdits = { sets: 5, repMin: 3, repMax: 5, weightKg: 100, alternativeIds: [] };
    updateExercise(context.database, benchPressId, exerciseEdits);
    configureSlot(context, slotEdits);
    addFinishedSession(context);

    applyUpdate(context);

    expect(getSlot(context)).toMatchObject({ ...slotEdits, exercise: exerciseEdits });
    expect(readPreviousSets(context.database, benchPressId)).toHaveLength(3);
  });
});
