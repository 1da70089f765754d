import type { DemosBySlug } from '../../Demo';
import { BACK_EXTENSION_DEMOS } from './backExtensions';
import { CALF_RAISE_DEMOS } from './calfRaises';
import { HACK_SQUAT_DEMOS } from './hackSquats';
import { HINGE_DEMOS } from './hinges';
import { HIP_MACHINE_DEMOS } from './hipMachines';
import { HIP_THRUST_DEMOS } from './hipThrusts';
import { KICKBACK_DEMOS } from './kickbacks';
import { LEG_CURL_DEMOS } from './legCurls';
import { LEG_EXTENSION_DEMOS } from './legExtensions';
import { LEG_PRESS_DEMOS } from './legPresses';
import { LUNGE_DEMOS } from './lunges';
import { SQUAT_DEMOS } from './squats';

export const LEGS_DEMOS: DemosBySlug = {
  ...BACK_EXTENSION_DEMOS,
  ...CALF_RAISE_DEMOS,
  ...HACK_SQUAT_DEMOS,
  ...HINGE_DEMOS,
  ...HIP_MACHINE_DEMOS,
  ...HIP_THRUST_DEMOS,
  ...KICKBACK_DEMOS,
  ...LEG_CURL_DEMOS,
  ...LEG_EXTENSION_DEMOS,
  ...LEG_PRESS_DEMOS,
  ...LUNGE_DEMOS,
  ...SQUAT_DEMOS,
};
