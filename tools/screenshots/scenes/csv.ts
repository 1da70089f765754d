import { buildStrongCsv, CSV_BY_LAYOUT } from '@test/fixtures/csvFixtures';
import type { Page } from 'playwright-core';
import { generateStrongRows } from '../../../dev/scenarios/generateStrongRows';
import { pressButtons, pressControl } from '../../browser/actions';
import { chooseCsv, openImportScreen } from '../../browser/csvActions';
import type { Scene, Scenes } from '../Scene';

const HISTORY_CSV = buildStrongCsv([
  ...generateStrongRows(312, '2026-12-20'),
  { duration: '23h 18m', weight: '82.5' },
  { reps: '3310' },
  { date: '2026-02-30 10:00:00' },
  { date: 'soon' },
  { exercise: 'Running', reps: '0' },
]);

function createFileScene(
  text: string,
  expectedText: Scene['expectedText'],
  continueScene?: Scene['prepare'],
): Scene {
  return {
    scenario: 'empty',
    async prepare(page) {
      await chooseCsv(page, text);
      await continueScene?.(page);
    },
    expectedText,
  };
}

const scrollToHeading = (page: Page, name: RegExp) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
const pressImport = (page: Page) => pressButtons(page, /^Import \d+ workout/);

export const CSV_SCENES: Scenes = {
  'csv-start': { scenario: 'empty', prepare: openImportScreen, expectedText: 'Bring your history' },
  'csv-reading': {
    scenario: 'empty',
    async prepare(page) {
      await page.evaluate('File.prototype.text = () => new Promise(() => {}); undefined');
      await chooseCsv(page, HISTORY_CSV);
    },
    expectedText: 'Reading your file',
  },
  'csv-unknown-file': createFileScene('Date,Amount\n2026-01-01,900', /columns are missing/),
  'csv-preview': createFileScene(HISTORY_CSV, 'From Strong'),
  'csv-preview-skipped': createFileScene(HISTORY_CSV, 'Skipped rows', (page) =>
    scrollToHeading(page, /^Skipped/),
  ),
  'csv-preview-exercises': createFileScene(HISTORY_CSV, /^Not recognised/, (page) =>
    scrollToHeading(page, /^Not recognised/),
  ),
  'csv-preview-match-options': createFileScene(HISTORY_CSV, 'Import as a new exercise', (page) =>
    pressButtons(page, /^Bench Press \(Barbell\)/),
  ),
  'csv-preview-picker': createFileScene(HISTORY_CSV, 'Arnold Press', (page) =>
    pressButtons(page, /^Chest Fly/),
  ),
  'csv-preview-leave': createFileScene(HISTORY_CSV, 'Leave without importing?', async (page) => {
    await pressControl(page, 'radio', 'Pull');
    await pressButtons(page, 'Back');
  }),
  'csv-date-order': createFileScene(buildStrongCsv([{ date: '01/02/2026 18:00' }]), 'Month first'),
  'csv-no-workouts': createFileScene(
    buildStrongCsv([{ date: 'soon' }, { reps: '0' }]),
    'No workouts to import',
  ),
  'csv-nothing-new': {
    ...createFileScene(CSV_BY_LAYOUT['fitnotes, unit column'], 'Nothing new to import'),
    scenario: 'imports',
  },
  'csv-result': createFileScene(HISTORY_CSV, 'Set program weights', pressImport),
  'csv-result-no-weights': createFileScene(
    buildStrongCsv([{ exercise: 'Zercher Squat' }]),
    '1 workout imported',
    pressImport,
  ),
  'csv-imports': { scenario: 'imports', prepare: openImportScreen, expectedText: 'Your imports' },
  'csv-undo': {
    scenario: 'imports',
    async prepare(page) {
      await openImportScreen(page);
      await pressButtons(page, 'Undo import of strong.csv');
    },
    expectedText: 'Undo this import?',
  },
};
