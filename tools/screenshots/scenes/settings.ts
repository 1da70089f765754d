import type { Scenes } from '../Scene';

export const SETTINGS_SCENES: Scenes = {};
