import type { ArmPose, TorsoPose } from '../../figure/Pose';
import { getChestPoint } from '../../figure/posing';
import { ORIGIN, subtractPoints, type Point } from '../../math';

/** The left hand on a bar that rests on the upper back, in chest coordinates. */
export const BACK_RACK_GRIP: Point = [40, 54, -10];

/** Returns an arm that holds a bar on the upper back. `elbowPole` is a world direction. */
export function poseBackRack(torso: TorsoPose, elbowPole: Point): ArmPose {
  return { grip: getChestPoint(torso, BACK_RACK_GRIP), elbowPole, shoulderOffset: [0, 0, -2] };
}

type OpenHandArm = { grip: Point; elbowPole: Point; palmNormal: Point; fingerAxis: Point };

/** Converts `arm` from chest coordinates to world coordinates. */
export function poseOpenHandArm(torso: TorsoPose, arm: OpenHandArm): ArmPose {
  const transformDirection = (direction: Point) =>
    subtractPoints(getChestPoint(torso, direction), getChestPoint(torso, ORIGIN));
  return {
    grip: getChestPoint(torso, arm.grip),
    elbowPole: transformDirection(arm.elbowPole),
    openHand: {
      palmNormal: transformDirection(arm.palmNormal),
      fingerAxis: transformDirection(arm.fingerAxis),
    },
  };
}
