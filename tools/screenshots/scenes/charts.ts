import type { Scenes } from '../Scene';

export const CHARTS_SCENES: Scenes = {};
