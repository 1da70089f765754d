import { SHIN_LENGTH, THIGH_LENGTH } from '../../figure/dimensions';
import type { LegPose, TorsoPose } from '../../figure/Pose';
import { getDirection, movePoint, replaceX, type Point } from '../../math';

const KNEE: Point = [10, 5.2, 0];

/** The knees rest on the floor at z = 0. A positive `thighPitch` moves the pelvis in front of them. */
export function getKneelingPose(thighPitch: number): Pick<TorsoPose, 'pelvis'> & LegPose {
  return {
    pelvis: movePoint(replaceX(KNEE, 0), getDirection(180 - thighPitch), THIGH_LENGTH),
    ankle: movePoint(KNEE, getDirection(-93), SHIN_LENGTH),
    kneePole: [0, -1, 0.5],
    footPitch: 150,
    footYaw: 0,
  };
}
