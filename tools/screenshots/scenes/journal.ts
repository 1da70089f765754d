import type { Page } from 'playwright-core';
import { fillField, getControl, pressButtons, pressControl } from '../../browser/actions';
import type { Scenes } from '../Scene';

const LEGS_SESSION = /^Legs, \d+ min/;
const SWIPE_STEP_COUNT = 8;

/** Returns a `prepare` function that opens the Journal and presses the buttons `names`. */
function openJournal(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    await pressControl(page, 'tab', 'Journal');
    await pressButtons(page, ...names);
  };
}

export const JOURNAL_SCENES: Scenes = {
  'journal-month': { prepare: openJournal(), expectedText: 'and 3 more' },
  'journal-empty': { scenario: 'empty', prepare: openJournal(), expectedText: 'No workouts yet' },
  'journal-empty-date': {
    prepare: openJournal(/^Today, /),
    expectedText: 'No workout on this day',
  },
  'journal-empty-month': {
    prepare: openJournal('Next month'),
    expectedText: 'No workouts this month',
  },
  'journal-year': {
    prepare: openJournal(/choose a month/, 'Previous year'),
    expectedText: /^Oct$/,
  },
  'journal-swiped': {
    async prepare(page) {
      await openJournal()(page);
      await getControl(page, 'button', /^Monday,? 11 January/).dragTo(
        getControl(page, 'button', /^Friday,? 15 January/),
        { steps: SWIPE_STEP_COUNT },
      );
    },
    expectedText: /workouts in December 2026/,
  },
  'journal-two-sessions': {
    scenario: 'irregular-sessions',
    prepare: openJournal(),
    expectedText: 'Viking Press (deleted)',
  },
  'journal-extremes': { scenario: 'extremes', prepare: openJournal(), expectedText: 'and 3 more' },
  'history-session': { prepare: openJournal(LEGS_SESSION), expectedText: 'Volume' },
  'history-irregular': {
    scenario: 'irregular-sessions',
    prepare: openJournal(/^Push, \d+ sets/),
    expectedText: 'Warm-up 2',
  },
  'history-many-sets': {
    scenario: 'irregular-sessions',
    async prepare(page) {
      await openJournal(/^Push, \d+ sets/)(page);
      await getControl(page, 'button', 'Add exercise').scrollIntoViewIfNeeded();
    },
    expectedText: 'Set 20',
  },
  'history-extremes': {
    scenario: 'extremes',
    prepare: openJournal(/^Push, 180 min/),
    expectedText: 'Volume',
  },
  'history-set-editor': {
    prepare: openJournal(LEGS_SESSION, /^Set 2 of/),
    expectedText: 'Remove set',
  },
  'history-remove-set': {
    prepare: openJournal(LEGS_SESSION, /^Set 2 of/, 'Remove set'),
    expectedText: 'Remove this set?',
  },
  'history-remove-only-set': {
    scenario: 'irregular-sessions',
    prepare: openJournal(/^Pull, 5 min/, /^Set 1 of/, 'Remove set'),
    expectedText: /its only set/,
  },
  'history-save-failed': {
    condition: 'disk-full',
    prepare: openJournal(LEGS_SESSION, /^Add a set to/, 'Save'),
    expectedText: /couldn’t be saved/,
  },
  'history-menu': {
    prepare: openJournal(LEGS_SESSION, 'Edit workout'),
    expectedText: 'Change date',
  },
  'history-date': {
    prepare: openJournal(LEGS_SESSION, 'Edit workout', /^Change date/, /^Wednesday,? 20 January/),
    expectedText: 'Move to 20 Jan 2027',
  },
  'history-duration-invalid': {
    async prepare(page) {
      await openJournal(LEGS_SESSION, 'Edit workout', /^Change duration/)(page);
      await fillField(page, 'Duration', '200');
      await pressButtons(page, 'Save');
    },
    expectedText: /from 0 to 180 min/,
  },
  'history-day': {
    prepare: openJournal(LEGS_SESSION, 'Edit workout', /^Change training day/),
    expectedText: /^Pull$/,
  },
  'history-delete': {
    prepare: openJournal(LEGS_SESSION, 'Edit workout', 'Delete workout'),
    expectedText: 'Delete Legs on 21 Jan 2027?',
  },
  'history-missing': {
    async prepare(page) {
      await openJournal(LEGS_SESSION, /^Squat/)(page);
      await pressControl(page, 'tab', 'History');
      await pressButtons(
        page,
        /^Yesterday/,
        'Edit workout',
        'Delete workout',
        'Delete workout',
        'Back',
      );
    },
    expectedText: 'This workout was deleted',
  },
};
