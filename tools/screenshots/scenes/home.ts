import type { Page } from 'playwright-core';
import { pressButtons } from '../../browser/actions';
import type { Scenes } from '../Scene';

function minimizeStartedSession(page: Page) {
  return pressButtons(page, /^Start Push/, /^Set 1/, 'Minimize workout');
}

export const HOME_SCENES: Scenes = {
  'home-first-launch': { scenario: 'empty', expectedText: 'Your unit and schedule' },
  'home-next-up': { expectedText: 'Next up' },
  'home-rest-day': { scenario: 'rest-day', expectedText: 'Rest day' },
  'home-menu': { prepare: (page) => pressButtons(page, 'Menu'), expectedText: /^Menu$/ },
  'home-active-session': { prepare: minimizeStartedSession, expectedText: 'Resume Push' },
  'home-start-conflict': {
    async prepare(page) {
      await minimizeStartedSession(page);
      await pressButtons(page, /^Start Pull/);
    },
    expectedText: 'Finish Push and start Pull',
  },
};
