import type { Scenes } from '../Scene';

export const JOURNAL_SCENES: Scenes = {};
