import { screen } from '@testing-library/react-native';
import { addFinishedSession } from '@test/builders';
import type { TestContext } from '@test/createTestContext';
import { buildStrongCsv } from '@test/fixtures/csvFixtures';
import { importCsv } from '@test/importCsv';
import { advanceTime, getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { readFinishedSessions } from '@/data/historyExport';
import { readProgramSlots } from '@/data/programSlots';
import { findSessionDetail } from '@/data/sessionDetails';
import { convertToKg } from '@/domain/weight';

const ONE_SET = buildStrongCsv([{}]);
const AMBIGUOUS_DATE = buildStrongCsv([{ date: '01/02/2026 18:00' }]);
const TIED_WORKOUT = buildStrongCsv([{ title: 'Upper' }, { title: 'Upper', exercise: 'Pull Up' }]);

async function openSettings(prepareData?: (context: TestContext) => unknown) {
  const app = await renderApp(prepareData);
  await pressControl('tab', 'Settings');
  return app;
}

async function openPreview(text: string, prepareData?: (context: TestContext) => unknown) {
  const app = await openSettings(prepareData);
  await pressButton(/^Import workouts/);
  app.services.documentExchange.queueDocument('strong.csv', text);
  await pressButton('Choose file');
  await advanceTime(0);
  return app;
}

it('shows the source, the dates and the faulty rows before any write', async () => {
  const { database } = await openPreview(buildStrongCsv([{}, { reps: '3310' }]));

  expect(screen.getByText('From Strong')).toBeOnTheScreen();
  expect(screen.getByText('25 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(readFinishedSessions(database)).toEqual([]);
});

it('sets the program weights in the answered unit', async () => {
  const { database } = await openPreview(ONE_SET);

  await pressControl('radio', 'lb');
  await pressButton('Import 1 workout');
  await pressButton('Set program weights');

  expect(readProgramSlots(database, 'push')[0]!.weightKg).toBe(convertToKg(62.5, 'lb'));
});

it('offers no import while the date order is ambiguous', async () => {
  await openPreview(AMBIGUOUS_DATE);

  expect(screen.queryByRole('button', { name: 'Import 1 workout' })).toBeNull();
});

it('stores dates in the answered order', async () => {
  const { database } = await openPreview(AMBIGUOUS_DATE);

  await pressControl('radio', /Month first/);
  await pressButton('Import 1 workout');

  expect(readFinishedSessions(database)).toMatchObject([{ localDate: '2026-01-02' }]);
});

it('stores the chosen day of a tied workout', async () => {
  const { database } = await openPreview(TIED_WORKOUT);

  await pressControl('radio', 'Pull');
  await pressButton('Import 1 workout');

  expect(readFinishedSessions(database)).toMatchObject([{ day: 'pull' }]);
});

it('maps an unrecognised exercise through the picker', async () => {
  const { database } = await openPreview(buildStrongCsv([{ exercise: 'Twisting Arnie Press' }]));

  await pressButton(/^Twisting Arnie Press/);
  await pressButton(/^Arnold Press/);
  await advanceTime(1);
  await pressButton('Import 1 workout');

  expect(findSessionDetail(database, readFinishedSessions(database)[0]!.id)).toMatchObject({
    exercises: [{ exercise: { slug: 'arnold-press' } }],
  });
});

it('confirms before Back discards choices', async () => {
  await openPreview(TIED_WORKOUT);
  await pressControl('radio', 'Pull');

  await pressButton('Back');
  await pressButton('Leave');

  expect(getButton('Choose file')).toBeOnTheScreen();
});

it('keeps the preview when the write fails', async () => {
  const { services } = await openPreview(ONE_SET);
  services.connection.onExecute = (source) => {
    if (source.startsWith('insert')) throw new Error('database or disk is full');
  };

  await pressButton('Import 1 workout');

  expect(screen.getByText(/nothing changed/)).toBeOnTheScreen();
  expect(getButton('Import 1 workout')).toBeOnTheScreen();
});

it('names the missing columns of an unknown file', async () => {
  await openPreview('Date,Exercise,Minutes\n2026-12-25,Running,30');

  expect(screen.getByRole('alert')).toHaveTextContent(/columns are missing: Weight, Reps/);
});

it('says that a file imported before has nothing new', async () => {
  await openPreview(ONE_SET, (context) => importCsv(context, ONE_SET));

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

it('undoes an import after a confirmation', async () => {
  const { database } = await openSettings((context) => importCsv(context, ONE_SET));
  await pressButton(/^Import workouts/);

  await pressButton('Undo import of workouts.csv');
  await pressButton('Undo import');

  expect(readFinishedSessions(database)).toEqual([]);
  expect(screen.queryByText('workouts.csv')).toBeNull();
});

it('shares the history as a CSV file', async () => {
  const { services } = await openSettings(addFinishedSession);

  await pressButton(/^Export as CSV/);

  expect(services.documentExchange.sharedDocuments).toMatchObject([
    { name: 'trisplit-workouts-2027-01-22.csv', mimeType: 'text/csv' },
  ]);
});

it('explains that an empty history has nothing to export', async () => {
  await openSettings();

  await pressButton(/^Export as CSV/);

  expect(screen.getByText(/nothing to export/)).toBeOnTheScreen();
});
