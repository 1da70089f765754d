import type { Conditions } from './Conditions';

export const PHOTO_CONDITIONS: Conditions = {};
