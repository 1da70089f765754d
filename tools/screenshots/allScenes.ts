import type { Scenes } from './Scene';
import * as sceneGroups from './scenes';

export const SCENES: Scenes = Object.fromEntries(
  Object.values(sceneGroups).flatMap((group) => Object.entries(group)),
);
