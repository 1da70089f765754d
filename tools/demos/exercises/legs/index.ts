import type { DemosBySlug } from '../../Demo';
import { CALF_RAISE_DEMOS } from './calfRaises';
import { HINGE_DEMOS } from './hinges';
import { LEG_CURL_DEMOS } from './legCurls';
import { LEG_EXTENSION_DEMOS } from './legExtensions';
import { LEG_PRESS_DEMOS } from './legPresses';
import { SQUAT_DEMOS } from './squats';

export const LEGS_DEMOS: DemosBySlug = {
  ...CALF_RAISE_DEMOS,
  ...HINGE_DEMOS,
  ...LEG_CURL_DEMOS,
  ...LEG_EXTENSION_DEMOS,
  ...LEG_PRESS_DEMOS,
  ...SQUAT_DEMOS,
};
