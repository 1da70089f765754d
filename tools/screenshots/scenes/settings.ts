import type { Page } from 'playwright-core';
import { advanceClock, fillField, pressButtons, pressControl } from '../../browser/actions';
import type { Scenes } from '../Scene';

const FEEDBACK_TEXT = 'I’d love a way to superset lateral raises with pushdowns.';

const startRest = (page: Page) => pressButtons(page, /^Start Push/, /^Set 1/);

/** Opens Settings and presses each of the buttons `names`. */
async function openSettings(page: Page, ...names: (string | RegExp)[]) {
  await pressControl(page, 'tab', 'Settings');
  await pressButtons(page, ...names);
}

function scrollToText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

async function submitFeedback(page: Page, text: string) {
  await openSettings(page, /^About/, /^Send feedback/);
  await fillField(page, 'Your message', text);
  await pressButtons(page, 'Continue');
}

export const SETTINGS_SCENES: Scenes = {
  'alerts-notifications-banner': {
    condition: 'notifications-denied',
    prepare: startRest,
    expectedText: 'Notifications are off',
  },
  'alerts-exact-alarms-banner': {
    condition: 'exact-alarms-denied',
    prepare: (page) => pressButtons(page, /^Start Push/),
    expectedText: 'Rest alerts may be late',
  },
  'alerts-exact-alarms-offer': {
    scenario: 'empty',
    condition: 'exact-alarms-denied',
    prepare: startRest,
    expectedText: 'Get rest alerts on time',
  },
  'alerts-rest-over-tab': {
    async prepare(page) {
      await startRest(page);
      await pressButtons(page, 'Minimize workout');
      await openSettings(page);
      await advanceClock(page, 91);
    },
    expectedText: 'Rest over',
  },
  'alerts-rest-over-toast': {
    async prepare(page) {
      await startRest(page);
      await pressButtons(page, 'Minimize workout');
      await openSettings(page, /^About/);
      await advanceClock(page, 91);
    },
    expectedText: /^Resume$/,
  },
  settings: { prepare: openSettings, expectedText: 'Hypertrophy rest' },
  'settings-permissions': {
    condition: 'exact-alarms-denied',
    async prepare(page) {
      await openSettings(page);
      await scrollToText(page, 'Rest alerts');
    },
    expectedText: 'Alerts may be late',
  },
  'settings-test-alert': {
    prepare: (page) => openSettings(page, 'Send a test alert'),
    expectedText: 'Lock your phone',
  },
  'settings-schedule': {
    prepare: (page) => openSettings(page, /^Schedule/),
    expectedText: 'Push, Pull, Rest, Legs, Rest',
  },
  'settings-increment': {
    prepare: (page) => openSettings(page, /^Default increment/),
    expectedText: '1.25 kg',
  },
  'settings-rest': {
    prepare: (page) => openSettings(page, /^Hypertrophy rest/),
    expectedText: '1:30 on the timer',
  },
  'settings-rest-error': {
    async prepare(page) {
      await openSettings(page, /^Power rest/);
      await fillField(page, 'Seconds', '601');
      await pressButtons(page, 'Save');
    },
    expectedText: 'from 15 to 600 s',
  },
  'settings-appearance': {
    prepare: (page) => openSettings(page, /^Appearance/),
    expectedText: 'Dark',
  },
  about: { prepare: (page) => openSettings(page, /^About/), expectedText: 'Version 1.0.0' },
  'about-credits': {
    async prepare(page) {
      await openSettings(page, /^About/);
      await scrollToText(page, 'Credits');
    },
    expectedText: 'Bryl Lim',
  },
  feedback: {
    prepare: (page) => openSettings(page, /^About/, /^Send feedback/),
    expectedText: 'Your message',
  },
  'feedback-too-long': {
    prepare: (page) => submitFeedback(page, `${FEEDBACK_TEXT} `.repeat(40)),
    expectedText: 'Shorten your message',
  },
  'feedback-unconfirmed': {
    prepare: (page) => submitFeedback(page, FEEDBACK_TEXT),
    expectedText: 'Did you send it?',
  },
  'feedback-failed': {
    condition: 'feedback-failure',
    prepare: (page) => submitFeedback(page, FEEDBACK_TEXT),
    expectedText: 'No app could be opened',
  },
};
