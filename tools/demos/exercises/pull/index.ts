import type { DemosBySlug } from '../../Demo';
import { CURL_DEMOS } from './curls';
import { DEADLIFT_DEMOS } from './deadlifts';
import { MACHINE_ROW_DEMOS } from './machineRows';
import { PREACHER_CURL_DEMOS } from './preacherCurls';
import { PULLDOWN_DEMOS } from './pulldowns';
import { PULL_UP_DEMOS } from './pullUps';
import { REAR_DELT_DEMOS } from './rearDelts';
import { ROW_DEMOS } from './rows';
import { SHRUG_DEMOS } from './shrugs';

export const PULL_DEMOS: DemosBySlug = {
  ...CURL_DEMOS,
  ...DEADLIFT_DEMOS,
  ...MACHINE_ROW_DEMOS,
  ...PREACHER_CURL_DEMOS,
  ...PULLDOWN_DEMOS,
  ...PULL_UP_DEMOS,
  ...REAR_DELT_DEMOS,
  ...ROW_DEMOS,
  ...SHRUG_DEMOS,
};
