import type { Page } from 'playwright-core';
import {
  advanceClock,
  fillField,
  getControl,
  pressButtons,
  pressControl,
} from '../../browser/actions';
import type { Scene, Scenes } from '../Scene';

const START_PUSH = /^Start Push/;
const PLATE_LINE = /^Per side/;
const PENDING_SETS = [/^Set 1, target/, /^Set 2, target/, /^Set 3, target/];

type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** Creates a scene of the scenario `suggestions`. A step is a button's name or a function. */
function createScene(expectedText: Scene['expectedText'], ...steps: Step[]): Scene {
  async function prepare(page: Page) {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : pressButtons(page, step));
    }
  }
  return { scenario: 'suggestions', prepare, expectedText };
}

const typeText = (field: string, text: string) => (page: Page) => fillField(page, field, text);
const openTab = (name: string) => (page: Page) => pressControl(page, 'tab', name);
const advanceMinutes = (count: number) => (page: Page) => advanceClock(page, count * 60);

function listStartSteps(weight: string): Step[] {
  return [START_PUSH, /^Edit weight/, typeText('Weight', weight), 'Save'];
}

const WORKOUT_STEPS = [
  START_PUSH,
  /^Increase weight of Bench Press/,
  ...[1, 2, 3].flatMap(() => [...PENDING_SETS, advanceMinutes(15)]),
  'Finish',
  'Finish workout',
];
const JOURNAL_STEPS = [...WORKOUT_STEPS, 'Done', openTab('Journal')];
const NOTE_STEPS = [START_PUSH, 'Workout options', /^Add a note/];

export const GUIDANCE_SCENES: Scenes = {
  'guidance-ready': createScene('Ready for more', START_PUSH),
  'guidance-deload': createScene('Time to deload?', START_PUSH, /^Overhead Press/),
  'guidance-plates': createScene('with the 20 kg bar', START_PUSH, PLATE_LINE, (page) =>
    pressControl(page, 'checkbox', /^Warm-up 1/),
  ),
  'guidance-plates-nearest-line': createScene('Nearest: 157.5 kg', ...listStartSteps('158')),
  'guidance-plates-nearest': createScene('Use 147.5 kg', ...listStartSteps('148'), PLATE_LINE),
  'guidance-plates-extremes': {
    ...createScene('with the 45 lb bar', START_PUSH, /^Bench Press/, PLATE_LINE),
    scenario: 'extremes',
  },
  'guidance-plates-settings': createScene('Bar weight', openTab('Settings'), /^Bar and plates/),
  'guidance-menu': createScene('Warm-up', START_PUSH, 'Workout options'),
  'guidance-warmup-dumbbell': createScene(
    'start no timer',
    START_PUSH,
    /^Incline Dumbbell Press/,
    'Workout options',
    /^Warm-up/,
  ),
  'guidance-warmup-empty': createScene(
    'Nothing lighter to load',
    ...listStartSteps('20'),
    'Workout options',
    /^Warm-up/,
  ),
  'guidance-note-editor': createScene('Shown every time', ...NOTE_STEPS),
  'guidance-note-too-long': createScene(
    'Use up to 2,000',
    ...NOTE_STEPS,
    typeText('Note', 'Keep the elbows tucked. '.repeat(90)),
  ),
  'guidance-note-discard': createScene(
    'Discard your changes?',
    ...NOTE_STEPS,
    typeText('Note', 'Seat 4'),
    'Close',
  ),
  'guidance-note-detail': createScene(
    'Rack pins at 14',
    START_PUSH,
    'Details of Overhead Press',
    (page) => getControl(page, 'button', /^Edit note/).scrollIntoViewIfNeeded(),
  ),
  'guidance-record-chip': createScene(
    'Reps in set 1',
    START_PUSH,
    /^Increase weight of Bench Press/,
    /^Set 1/,
  ),
  'guidance-record-journal': createScene('1 record', ...JOURNAL_STEPS),
  'guidance-record-workout': createScene(
    'Heaviest weight',
    ...JOURNAL_STEPS,
    /^Push, \d+ min/,
    'Add a note',
    typeText('Note', 'Slept well, and the bar moved fast.'),
    'Save',
  ),
  'guidance-record-history': createScene(
    'Personal records',
    ...JOURNAL_STEPS,
    /^Push, \d+ min/,
    /^Bench Press/,
    openTab('History'),
  ),
  'guidance-summary': createScene('Personal record', ...WORKOUT_STEPS),
  'guidance-summary-applied': createScene('Next time', ...WORKOUT_STEPS, /^Increase weight/),
};
