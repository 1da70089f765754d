import type { DemosBySlug } from '../../Demo';
import { CHEST_FLY_DEMOS } from './chestFlies';
import { CHEST_PRESS_DEMOS } from './chestPresses';
import { DIP_DEMOS } from './dips';
import { MACHINE_PRESS_DEMOS } from './machinePresses';
import { PUSH_UP_DEMOS } from './pushUps';
import { SHOULDER_PRESS_DEMOS } from './shoulderPresses';
import { SHOULDER_RAISE_DEMOS } from './shoulderRaises';
import { TRICEPS_EXTENSION_DEMOS } from './tricepsExtensions';

export const PUSH_DEMOS: DemosBySlug = {
  ...CHEST_FLY_DEMOS,
  ...CHEST_PRESS_DEMOS,
  ...DIP_DEMOS,
  ...MACHINE_PRESS_DEMOS,
  ...PUSH_UP_DEMOS,
  ...SHOULDER_PRESS_DEMOS,
  ...SHOULDER_RAISE_DEMOS,
  ...TRICEPS_EXTENSION_DEMOS,
};
