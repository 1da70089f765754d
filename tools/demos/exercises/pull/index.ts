import type { DemosBySlug } from '../../Demo';
import { CURL_DEMOS } from './curls';
import { PULLDOWN_DEMOS } from './pulldowns';
import { PULL_UP_DEMOS } from './pullUps';
import { REAR_DELT_DEMOS } from './rearDelts';
import { ROW_DEMOS } from './rows';

export const PULL_DEMOS: DemosBySlug = {
  ...CURL_DEMOS,
  ...PULLDOWN_DEMOS,
  ...PULL_UP_DEMOS,
  ...REAR_DELT_DEMOS,
  ...ROW_DEMOS,
};
