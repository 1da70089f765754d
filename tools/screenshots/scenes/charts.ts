import type { Page } from 'playwright-core';
import { getControl, pressButtons, pressControl } from '../../browser/actions';
import type { Scenes } from '../Scene';

const EMPTY_TITLE = 'No workouts in this period';

/** Opens the chart `tab` and chooses each of the radio buttons `optionNames`. */
async function openChart(page: Page, tab = 'Exercise', ...optionNames: string[]) {
  await pressControl(page, 'tab', 'Charts');
  await pressControl(page, 'tab', tab);
  for (const name of optionNames) await pressControl(page, 'radio', name);
}

const openDayChart = (page: Page) => openChart(page, 'Day');
const openMuscles = (page: Page) => openChart(page, 'Muscles');

export const CHARTS_SCENES: Scenes = {
  'charts-exercise': { prepare: openChart, expectedText: 'Estimated 1RM' },
  'charts-exercise-month': {
    prepare: (page) => openChart(page, 'Exercise', '1M'),
    expectedText: 'in the last month',
  },
  'charts-scrubbed': {
    async prepare(page) {
      await openChart(page, 'Exercise', '6M');
      await pressButtons(page, /^Change exercise/, /^Bench Press/);
      await getControl(page, 'slider', /^Chart of/).hover();
      await page.mouse.down();
      const bounds = await getControl(page, 'slider', /^Chart of/).boundingBox();
      if (!bounds) throw new Error('The chart is not visible');
      await page.mouse.move(bounds.x + 140, bounds.y + bounds.height / 2, { steps: 5 });
      await page.mouse.up();
    },
    expectedText: /^\d+ Sept?$/,
  },
  'charts-picker': {
    async prepare(page) {
      await openChart(page);
      await pressButtons(page, /^Change exercise/);
    },
    expectedText: 'Chart an exercise',
  },
  'charts-one-point': { scenario: 'chart-one-point', prepare: openChart, expectedText: 'no trend' },
  'charts-equal-values': {
    scenario: 'chart-equal-values',
    prepare: openChart,
    expectedText: 'Best set',
  },
  'charts-all-zeros': {
    scenario: 'chart-all-zeros',
    prepare: openChart,
    expectedText: 'without a weight',
  },
  'charts-bodyweight': {
    scenario: 'chart-bodyweight',
    prepare: openChart,
    expectedText: 'Best reps',
  },
  'charts-assisted': {
    scenario: 'chart-assisted',
    prepare: openChart,
    expectedText: 'Less assistance is progress',
  },
  'charts-extremes': { scenario: 'extremes', prepare: openChart, expectedText: 'Best set' },
  'charts-old-history': {
    scenario: 'chart-old-history',
    prepare: openChart,
    expectedText: '8 workouts so far',
  },
  'charts-long-history': {
    scenario: 'chart-long-history',
    prepare: (page) => openChart(page, 'Exercise', 'All'),
    expectedText: '3,000 workouts so far',
  },
  'charts-empty': { scenario: 'empty', prepare: openChart, expectedText: EMPTY_TITLE },
  'charts-empty-range': {
    scenario: 'chart-old-history',
    prepare: (page) => openChart(page, 'Exercise', '3M'),
    expectedText: EMPTY_TITLE,
  },
  'charts-day': { prepare: (page) => openChart(page, 'Day', 'Pull'), expectedText: 'Best volume' },
  'charts-day-legs': { prepare: (page) => openChart(page, 'Day', 'All'), expectedText: 'so far' },
  'charts-day-all-zeros': {
    scenario: 'chart-all-zeros',
    prepare: openDayChart,
    expectedText: 'no duration',
  },
  'charts-day-extremes': {
    scenario: 'extremes',
    prepare: openDayChart,
    expectedText: 'Best volume',
  },
  'charts-muscles': { prepare: openMuscles, expectedText: 'This week' },
  'charts-muscles-bars': {
    async prepare(page) {
      await openMuscles(page);
      await pressButtons(page, 'Previous week');
      await page.getByText('A set counts once').scrollIntoViewIfNeeded();
    },
    expectedText: 'A set counts once',
  },
  'charts-muscles-empty': {
    scenario: 'chart-one-point',
    async prepare(page) {
      await openMuscles(page);
      await pressButtons(page, 'Previous week');
    },
    expectedText: EMPTY_TITLE,
  },
};
