import type { Page } from 'playwright-core';
import { fillField, pressButtons, pressControl } from '../../browser/actions';
import type { Scenes } from '../Scene';

const START_PUSH = /^Start Push/;
const BENCH_PRESS = /^Bench Press/;
const MACHINE_PRESS = /^Machine Chest Press/;
const LONGEST_NAME = /^Single-Arm Half-Kneeling/;
const NEXT_PICTURE = /^Next picture/;
const PAGE_MOUNT_DURATION_MS = 500;

/** Opens the details of Bench Press from a session, then presses the buttons `names`. */
function openBenchPress(page: Page, ...names: (string | RegExp)[]) {
  return pressButtons(page, START_PUSH, BENCH_PRESS, ...names);
}

async function openTab(page: Page, tabName: string, exerciseName = BENCH_PRESS) {
  await pressButtons(page, START_PUSH, exerciseName);
  await pressControl(page, 'tab', tabName);
}

export const EXERCISE_DETAIL_SCENES: Scenes = {
  'exercise-detail-how-to': { prepare: openBenchPress, expectedText: 'Muscles worked' },
  'exercise-detail-full-screen': {
    prepare: (page) => openBenchPress(page, 'Show full screen', 'Next image'),
    expectedText: 'Finish position · 2 of 2',
  },
  'exercise-detail-drawing': {
    prepare: (page) => openBenchPress(page, NEXT_PICTURE),
    expectedText: 'Workout Guide',
  },
  'exercise-detail-drawing-loading': {
    condition: 'images-pending',
    prepare: (page) => openBenchPress(page, NEXT_PICTURE),
    expectedText: 'Loading the drawing',
  },
  'exercise-detail-drawing-offline': {
    condition: 'images-offline',
    prepare: (page) => openBenchPress(page, NEXT_PICTURE),
    expectedText: 'Retry',
  },
  'exercise-detail-sets': {
    prepare: (page) => openTab(page, 'Sets & reps'),
    expectedText: 'Min reps',
  },
  'exercise-detail-today-only': {
    async prepare(page) {
      await openBenchPress(page, 'Swap');
      await pressControl(page, 'radio', 'Today only');
      await pressButtons(page, MACHINE_PRESS, MACHINE_PRESS);
      await pressControl(page, 'tab', 'Sets & reps');
      await page.mouse.wheel(0, 2000);
    },
    expectedText: 'this workout only',
  },
  'exercise-detail-sets-error': {
    async prepare(page) {
      await openTab(page, 'Sets & reps');
      await pressButtons(page, /^Edit max reps/);
      await fillField(page, 'Max reps', '60');
      await pressButtons(page, 'Save');
    },
    expectedText: 'from 1 to 50',
  },
  'exercise-detail-increment': {
    async prepare(page) {
      await openTab(page, 'Sets & reps');
      await pressButtons(page, /^Increment/);
      await fillField(page, 'Increment', '1.25');
      await pressButtons(page, 'Save', /^Increment/);
    },
    expectedText: 'Use the default',
  },
  'exercise-detail-history': {
    prepare: (page) => openTab(page, 'History'),
    expectedText: 'Est. 1RM',
  },
  'exercise-detail-history-end': {
    async prepare(page) {
      await openTab(page, 'History');
      // Each scroll reaches the end of the mounted pages, which mounts the next one.
      for (let scrollIndex = 0; scrollIndex < 6; scrollIndex++) {
        await page.mouse.wheel(0, 2000);
        await page.waitForTimeout(PAGE_MOUNT_DURATION_MS);
      }
    },
    expectedText: /2\d Jul/,
  },
  'exercise-detail-history-empty': {
    scenario: 'empty',
    prepare: (page) => openTab(page, 'History'),
    expectedText: 'No workouts yet',
  },
  'exercise-detail-history-extremes': {
    scenario: 'extremes',
    prepare: (page) => openTab(page, 'History', LONGEST_NAME),
    expectedText: '1 workout',
  },
  'exercise-detail-custom': {
    scenario: 'extremes',
    prepare: (page) => pressButtons(page, START_PUSH, LONGEST_NAME),
    expectedText: 'Add a photo',
  },
  'exercise-detail-photo': {
    scenario: 'custom-photo',
    prepare: (page) => pressButtons(page, START_PUSH, 'Details of Kettlebell Press'),
    expectedText: 'Front delts, triceps',
  },
  'exercise-detail-catalog': {
    async prepare(page) {
      await pressButtons(page, START_PUSH, 'Workout options', /^Add an exercise/);
      await fillField(page, 'Search exercises', 'RDL');
      await pressButtons(page, 'See the demo of Romanian Deadlift');
    },
    expectedText: 'Muscles worked',
  },
  'exercise-detail-swap': {
    prepare: (page) => openBenchPress(page, 'Swap'),
    expectedText: 'Choose another exercise',
  },
  'exercise-detail-swapped-slot': {
    async prepare(page) {
      await pressControl(page, 'tab', 'Program');
      await pressButtons(page, BENCH_PRESS, 'Swap', /^Dumbbell Bench Press/);
    },
    expectedText: 'is now an alternative',
  },
};
