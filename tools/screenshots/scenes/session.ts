import type { Page } from 'playwright-core';
import { advanceClock, fillField, longPressButton, pressButtons } from '../../browser/actions';
import type { Scenes } from '../Scene';

const START_PUSH = /^Start Push/;
const PENDING_SETS = [/^Set 1, target/, /^Set 2, target/, /^Set 3, target/];

async function saveTypedWeight(page: Page, text: string) {
  await pressButtons(page, /^Edit weight/);
  await fillField(page, 'Weight', text);
  await pressButtons(page, 'Save');
}

async function logWholeWorkout(page: Page) {
  await pressButtons(
    page,
    START_PUSH,
    /^Increase weight of Overhead Press/,
    /^Increase weight of Rope Pushdown/,
  );
  for (let exerciseIndex = 0; exerciseIndex < 6; exerciseIndex++) {
    await advanceClock(page, 8 * 60);
    await pressButtons(page, ...PENDING_SETS);
  }
}

function swapAfterFirstSet(page: Page) {
  return pressButtons(
    page,
    START_PUSH,
    /^Set 1/,
    'Workout options',
    /^Swap exercise/,
    /^Dumbbell Bench Press/,
  );
}

export const SESSION_SCENES: Scenes = {
  'session-first-workout': {
    scenario: 'empty',
    prepare: (page) => pressButtons(page, START_PUSH),
    expectedText: 'Set weight',
  },
  'session-resting': {
    async prepare(page) {
      await pressButtons(page, START_PUSH, /^Set 1/);
      await advanceClock(page, 345);
      await pressButtons(page, /^Set 2/);
      await advanceClock(page, 22);
    },
    expectedText: 'Reps in set 2',
  },
  'session-rest-over': {
    async prepare(page) {
      await pressButtons(page, START_PUSH, /^Set 1/);
      await advanceClock(page, 91);
    },
    expectedText: 'Rest over',
  },
  'session-next-exercise': {
    prepare: (page) => pressButtons(page, START_PUSH, ...PENDING_SETS),
    expectedText: /today: /,
  },
  'session-set-editor': {
    async prepare(page) {
      await pressButtons(page, START_PUSH);
      await longPressButton(page, /^Set 1/);
      await pressButtons(page, 'Save');
      await advanceClock(page, 5);
      await pressButtons(page, /^Set 1, done/);
    },
    expectedText: 'Unlog set',
  },
  'session-weight-error': {
    async prepare(page) {
      await pressButtons(page, START_PUSH);
      await saveTypedWeight(page, '1200');
    },
    expectedText: 'from 0 to 1000 kg',
  },
  'session-first-weight': {
    scenario: 'empty',
    async prepare(page) {
      await pressButtons(page, START_PUSH, /^Set 1/, 'Skip');
      await saveTypedWeight(page, '62,5');
    },
    expectedText: 'Change to 62.5 kg',
  },
  'session-extremes': {
    scenario: 'extremes',
    prepare: (page) => pressButtons(page, START_PUSH, ...PENDING_SETS, 'Skip'),
    expectedText: '2,204.5',
  },
  'session-assisted': {
    scenario: 'extremes',
    prepare: (page) => pressButtons(page, START_PUSH, /^Assisted Pull-Up/),
    expectedText: 'assist',
  },
  'session-menu': {
    prepare: (page) => pressButtons(page, START_PUSH, 'Workout options'),
    expectedText: 'Add a set',
  },
  'session-swapped': { prepare: swapAfterFirstSet, expectedText: 'Set weight' },
  'session-swap-back': {
    async prepare(page) {
      await swapAfterFirstSet(page);
      await pressButtons(page, 'Workout options', /^Swap exercise/);
    },
    expectedText: 'In your program',
  },
  'session-menu-added-exercise': {
    async prepare(page) {
      await pressButtons(page, START_PUSH, 'Workout options', /^Add an exercise/);
      await fillField(page, 'Search exercises', 'Pull-Up');
      await pressButtons(page, /^Pull-Up/, 'Workout options');
    },
    expectedText: 'Remove exercise',
  },
  'session-discard': {
    prepare: (page) =>
      pressButtons(page, START_PUSH, /^Set 1/, 'Workout options', 'Discard workout'),
    expectedText: 'Discard Push?',
  },
  'session-finish-empty': {
    prepare: (page) => pressButtons(page, START_PUSH, 'Finish'),
    expectedText: 'Nothing to save yet',
  },
  'session-finish-incomplete': {
    prepare: (page) => pressButtons(page, START_PUSH, /^Set 1/, 'Finish'),
    expectedText: 'Finish with 17 sets left?',
  },
  'session-finish-late': {
    async prepare(page) {
      await pressButtons(page, START_PUSH);
      await advanceClock(page, 50 * 60);
      await pressButtons(page, /^Set 1/);
      await advanceClock(page, 13 * 60 * 60);
      await pressButtons(page, 'Finish');
    },
    expectedText: 'End at your last set?',
  },
  'session-save-failed': {
    condition: 'disk-full',
    prepare: (page) => pressButtons(page, START_PUSH, /^Set 1/),
    expectedText: 'couldn’t be saved',
  },
  'session-complete': { prepare: logWholeWorkout, expectedText: 'Finish workout' },
  summary: {
    async prepare(page) {
      await logWholeWorkout(page);
      await pressButtons(page, 'Finish');
    },
    expectedText: 'Push done',
  },
};
