import type { Scenes } from '../Scene';

export const CSV_SCENES: Scenes = {};
