import type { Demo } from './Demo';
import { createFigure } from './figure/createFigure';
import { solveSkeleton } from './figure/skeleton';
import type { WorkedMuscles } from './figure/skin';
import type { Shape } from './geometry/Shape';
import { sampleSurface, type PointCloud } from './geometry/surface';

export type Scene = { figure: Shape[]; equipment: Shape[]; surface: PointCloud };

export function createScene(demo: Demo & WorkedMuscles, phase: number): Scene {
  const pose = demo.getPose(phase);
  const skeleton = solveSkeleton(pose);
  const figure = createFigure(pose, skeleton, demo);
  const equipment = demo.createEquipment({ pose, skeleton, phase });
  return { figure, equipment, surface: sampleSurface([...figure, ...equipment]) };
}
