import type { Scenes } from '../Scene';

export const BACKUP_SCENES: Scenes = {};
