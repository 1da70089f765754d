import type { DemosBySlug } from '../../Demo';
import { CRUNCH_DEMOS } from './crunches';

export const CORE_DEMOS: DemosBySlug = {
  ...CRUNCH_DEMOS,
};
