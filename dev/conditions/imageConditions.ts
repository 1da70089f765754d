import type { Conditions } from './Conditions';

export const IMAGE_CONDITIONS: Conditions = {};
