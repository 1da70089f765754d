import type { Pose } from './figure/Pose';
import type { Skeleton } from './figure/skeleton';
import type { Shape } from './geometry/Shape';
import type { View } from './render/Camera';

/** A `phase` is 0 at the start position and 1 at the opposite end of the range of motion. */
export type Demo = {
  view: View;
  /** The phase that the thumbnail shows. */
  stillPhase: number;
  /** Crops the thumbnail below this height, which enlarges a standing upper-body movement. */
  stillMinY?: number;
  getPose: (phase: number) => Pose;
  createEquipment: (state: { pose: Pose; skeleton: Skeleton; phase: number }) => Shape[];
};

export type DemosBySlug = Record<string, Demo>;
