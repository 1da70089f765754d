import type { Scenes } from '../Scene';

export const LAUNCH_SCENES: Scenes = {
  'launch-database-unreadable': {
    scenario: 'empty',
    condition: 'database-unreadable',
    expectedText: 'Try again',
  },
  'launch-database-newer': {
    scenario: 'empty',
    condition: 'database-newer',
    expectedText: 'Update Trisplit',
  },
  'launch-crash': {
    scenario: 'empty',
    condition: 'database-corrupt',
    expectedText: 'Something went wrong',
  },
};
