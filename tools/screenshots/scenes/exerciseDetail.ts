import type { Scenes } from '../Scene';

export const EXERCISE_DETAIL_SCENES: Scenes = {};
