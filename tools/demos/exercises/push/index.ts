import type { DemosBySlug } from '../../Demo';
import { CHEST_PRESS_DEMOS } from './chestPresses';
import { PUSH_UP_DEMOS } from './pushUps';
import { SHOULDER_PRESS_DEMOS } from './shoulderPresses';
import { SHOULDER_RAISE_DEMOS } from './shoulderRaises';
import { TRICEPS_EXTENSION_DEMOS } from './tricepsExtensions';

export const PUSH_DEMOS: DemosBySlug = {
  ...CHEST_PRESS_DEMOS,
  ...PUSH_UP_DEMOS,
  ...SHOULDER_PRESS_DEMOS,
  ...SHOULDER_RAISE_DEMOS,
  ...TRICEPS_EXTENSION_DEMOS,
};
