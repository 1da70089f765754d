import { createSeatWithBackrest } from '../../equipment/benches';
import { createBeams, createFloorRail } from '../../equipment/frames';
import { createFixedHandles, createLever, createWeightStack } from '../../equipment/machines';
import { createRollers } from '../../equipment/pads';
import type { ArmPose, Pose, TorsoPose } from '../../figure/Pose';
import { poseLeg } from '../../figure/posing';
import type { Skeleton } from '../../figure/skeleton';
import type { Shape } from '../../geometry/Shape';
import {
  createFrame,
  getDirection,
  getOrigin,
  replaceX,
  transformPoint,
  type Point,
} from '../../math';

const BACKREST_INCLINE = 76;
const STACK_Z = -52;

/** The torso and arms of a figure that sits on `createSeatedStation` and holds its handles. */
export const SEATED: TorsoPose & ArmPose = {
  pelvis: [0, 66, 0],
  pitch: BACKREST_INCLINE - 90,
  neckFlexion: 12,
  grip: [28, 56, 3],
  thumbAxis: [0, 0.35, 1],
  elbowPole: [0.4, 0, -1],
};

/** A `shinAngle` of 0 is vertical, and one of 89 is in line with the thighs. */
export function poseSeatedShins(shinAngle: number, shinAbduction: number): Pose {
  return {
    ...SEATED,
    ...poseLeg(SEATED, {
      thigh: getDirection(89, 3),
      shin: getDirection(shinAngle, shinAbduction),
    }),
    footPitch: 8 - shinAngle,
    footYaw: 3,
  };
}

/** Creates a seat with a backrest and handles, and a weight stack that rises with `phase`. */
export function createSeatedStation(
  { sides }: Skeleton,
  phase: number,
  seatDepth: number,
): Shape[] {
  return [
    ...createSeatWithBackrest(SEATED.pelvis, BACKREST_INCLINE, { seatDepth, backrestLength: 62 }),
    ...createFixedHandles(sides, [0, 47, -8]),
    ...createFloorRail(STACK_Z, 11),
    ...createWeightStack(createFrame([0, 0, STACK_Z]), 124, 30 * phase),
  ];
}

/** Returns the lever's pivot, which is on the axis of the knees and to the figure's right. */
export const getKneePivot = ({ left }: Skeleton) => replaceX(getOrigin(left.shin), -25);

/** Creates a seated station's knee lever. `rollerOffset` is in shin coordinates. */
export function createKneeLever(skeleton: Skeleton, rollerOffset: Point): Shape[] {
  const pivot = getKneePivot(skeleton);
  const roller = transformPoint(skeleton.left.shin, rollerOffset);
  return [
    ...createBeams([[0, 46, 11], [pivot[0], 46, 11], pivot], 2),
    ...createLever(pivot, roller),
    ...createRollers(roller),
  ];
}
