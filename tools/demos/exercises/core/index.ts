import type { DemosBySlug } from '../../Demo';
import { CRUNCH_DEMOS } from './crunches';
import { LEG_RAISE_DEMOS } from './legRaises';
import { ROLLOUT_DEMOS } from './rollouts';

export const CORE_DEMOS: DemosBySlug = {
  ...CRUNCH_DEMOS,
  ...LEG_RAISE_DEMOS,
  ...ROLLOUT_DEMOS,
};
