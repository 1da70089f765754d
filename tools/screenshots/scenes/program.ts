import type { Page } from 'playwright-core';
import sharp from 'sharp';
import {
  chooseFile,
  fillField,
  getControl,
  pressButtons,
  pressControl,
} from '../../browser/actions';
import type { Scenes } from '../Scene';

const DRAG_STEP_COUNT = 12;

/** A drawing of a kettlebell, larger than a stored photo. */
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="1500" viewBox="0 0 40 30">
  <path d="M0 0h40v30H0z" fill="#a9c3cc"/><path d="M0 23h40v7H0z" fill="#8a6f55"/>
  <circle cx="20" cy="11" r="4.5" fill="none" stroke="#2b2b2e" stroke-width="2"/>
  <circle cx="20" cy="19" r="7" fill="#2b2b2e"/>
</svg>`;

/** Opens the Program tab and presses each of `buttonNames`. */
async function openProgram(page: Page, ...buttonNames: (string | RegExp)[]) {
  await pressControl(page, 'tab', 'Program');
  await pressButtons(page, ...buttonNames);
}

async function searchPicker(page: Page, query: string) {
  await openProgram(page, /^Add exercise/);
  await fillField(page, 'Search exercises', query);
}

async function openForm(page: Page, name: string) {
  await openProgram(page, /^Add exercise/, 'New exercise');
  await fillField(page, 'Name', name);
}

async function submitName(page: Page, name: string) {
  await openForm(page, name);
  await pressButtons(page, 'Save');
}

async function choosePhoto(page: Page) {
  await openForm(page, 'Kettlebell Press');
  const buffer = await sharp(Buffer.from(PHOTO_SVG)).png().toBuffer();
  await chooseFile(page, 'Choose photo', { name: 'photo.png', mimeType: 'image/png', buffer });
  await getControl(page, 'button', 'Remove photo').waitFor();
}

/** Drags Bench Press down by `distance` pixels and keeps the pointer pressed. */
async function dragBenchPress(page: Page, distance: number) {
  await openProgram(page);
  const handle = getControl(page, 'button', 'Reorder Bench Press');
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error('The drag handle of Bench Press has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, {
    steps: DRAG_STEP_COUNT,
  });
}

export const PROGRAM_SCENES: Scenes = {
  'program-alternatives': {
    prepare: (page) => openProgram(page, 'Alternatives for Bench Press'),
    expectedText: 'Machine Chest Press',
  },
  'program-last-expanded': {
    prepare: (page) => openProgram(page, 'Alternatives for Overhead Cable Extension'),
    expectedText: 'Skull Crusher',
  },
  'program-drag': { prepare: (page) => dragBenchPress(page, 115), expectedText: 'Bench Press' },
  'program-reordered': {
    async prepare(page) {
      await dragBenchPress(page, 180);
      await page.mouse.up();
      const firstHandle = getControl(page, 'button', /^Reorder/);
      await firstHandle.and(getControl(page, 'button', 'Reorder Overhead Press')).waitFor();
    },
    expectedText: 'Bench Press',
  },
  'program-undo': {
    prepare: (page) => openProgram(page, 'Alternatives for Bench Press', /^Remove Bench Press/),
    expectedText: 'Undo',
  },
  'program-reset': {
    prepare: (page) => openProgram(page, 'Reset day to default'),
    expectedText: 'Reset Push to default?',
  },
  'program-empty-day-home': { scenario: 'empty-days', expectedText: 'Add exercises to Push' },
  'program-empty-day': {
    scenario: 'empty-days',
    prepare: (page) => pressButtons(page, /^Add exercises to Legs/),
    expectedText: 'No exercises in Legs',
  },
  'program-custom-names': {
    scenario: 'custom-names',
    prepare: (page) => openProgram(page, /^Alternatives for Half-Kneeling/),
    expectedText: /^None yet/,
  },
  'program-added': {
    async prepare(page) {
      await choosePhoto(page);
      await pressButtons(page, 'Save');
    },
    expectedText: '7 exercises',
  },
  'program-picker': {
    prepare: (page) => openProgram(page, /^Add exercise/),
    expectedText: 'Arnold Press',
  },
  'program-picker-results': {
    prepare: (page) => searchPicker(page, 'pullup'),
    expectedText: 'Assisted Pull-Up',
  },
  'program-picker-no-results': {
    prepare: (page) => searchPicker(page, 'Zercher carry'),
    expectedText: 'No exercise found',
  },
  'program-picker-filter': {
    prepare: (page) => openProgram(page, /^Add exercise/, /^Muscle/),
    expectedText: 'All muscles',
  },
  'program-picker-filter-no-results': {
    async prepare(page) {
      await searchPicker(page, 'curl');
      await pressButtons(page, /^Muscle/);
      await pressControl(page, 'radio', 'Chest');
    },
    expectedText: 'Clear filters',
  },
  'program-picker-custom-names': {
    scenario: 'custom-names',
    async prepare(page) {
      await openProgram(page, /^Alternatives for Müller/, 'Add alternative');
      await fillField(page, 'Search exercises', 'custom');
    },
    expectedText: 'ベンチ',
  },
  'program-form': { prepare: (page) => openForm(page, ''), expectedText: 'New exercise' },
  'program-form-photo': {
    async prepare(page) {
      await choosePhoto(page);
      await pressControl(page, 'checkbox', 'Front delts');
    },
    expectedText: 'New exercise',
  },
  'program-form-blank-name': {
    prepare: (page) => submitName(page, ' '),
    expectedText: 'Enter a name',
  },
  'program-form-errors': {
    async prepare(page) {
      await submitName(page, 'bench-press');
      const buffer = Buffer.from('not an image');
      await chooseFile(page, 'Choose photo', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },
    expectedText: 'That photo couldn’t be read',
  },
  'program-form-camera-denied': {
    condition: 'camera-denied',
    async prepare(page) {
      await openForm(page, 'Kettlebell Press');
      await pressButtons(page, 'Take photo');
    },
    expectedText: 'Camera access is off',
  },
  'program-form-discard': {
    async prepare(page) {
      await openForm(page, 'Kettlebell Press');
      await pressButtons(page, 'Back');
    },
    expectedText: 'Discard your changes?',
  },
  'program-form-edit': {
    scenario: 'custom-names',
    async prepare(page) {
      await openProgram(page, /^Müller/, 'Edit exercise');
      await getControl(page, 'button', 'Delete exercise').scrollIntoViewIfNeeded();
    },
    expectedText: 'Load type',
  },
  'program-form-delete': {
    scenario: 'custom-names',
    prepare: (page) => openProgram(page, /^Half-Kneeling/, 'Edit exercise', 'Delete exercise'),
    expectedText: /The 3 sets you logged/,
  },
};
