import type { Scenes } from '../Scene';

export const PROGRAM_SCENES: Scenes = {};
