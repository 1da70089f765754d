import { Bend } from '../geometry/Bend';
import {
  createFrame,
  MIRROR_X,
  offsetFrame,
  ORIGIN,
  subtractPoints,
  type Matrix4,
  type Point,
} from '../math';
import { solveArm, solveLeg } from './limbs';
import type { Pose, TorsoPose } from './Pose';

export type Skeleton = ReturnType<typeof solveSkeleton>;
/** The world frames of one side. Those of the right side are reflections: +x is always outward. */
export type Side = ReturnType<typeof solveSide>;

function rotateAbout(frame: Matrix4, pivot: Point, pitch: number): Matrix4 {
  return offsetFrame(offsetFrame(frame, pivot, pitch), subtractPoints(ORIGIN, pivot));
}

/** The returned frames share rest-pose coordinates, whose origin is between the hip joints. */
export function solveTorso(pose: TorsoPose) {
  const { spineFlexion = 0, spineTwist = 0, neckFlexion = 0 } = pose;
  const pelvis = createFrame(pose.pelvis, pose.pitch);
  const spineBend = new Bend(6, 34, spineFlexion, spineTwist);
  const chest = pelvis.clone().multiply(spineBend.endFrame);
  const neck = rotateAbout(chest, [0, 55, -3], neckFlexion / 2);
  const head = rotateAbout(neck, [0, 68, -1], neckFlexion / 2);
  return { pelvis, spineBend, chest, neck, head };
}

function solveSide(pose: Pose, isMirrored: boolean) {
  const { pelvis, chest } = solveTorso(pose);
  const leg = solveLeg(pelvis, pose);
  const shoe = offsetFrame(leg.foot, [0, -7.4, 0], 90);
  const toeBend = new Bend(7.5, 15.5, -Math.max(0, pose.heelLift ?? 0));
  const toes = shoe.clone().multiply(toeBend.endFrame);
  const frames = { pelvis, chest, ...solveArm(chest, pose), ...leg, shoe, toes };
  if (isMirrored) for (const frame of Object.values(frames)) frame.premultiply(MIRROR_X);
  return { ...frames, toeBend };
}

export function solveSkeleton(pose: Pose) {
  const left = solveSide(pose, false);
  const right = solveSide({ ...pose, ...pose.right, spineTwist: -(pose.spineTwist ?? 0) }, true);
  return { ...solveTorso(pose), left, right, sides: [left, right] };
}
