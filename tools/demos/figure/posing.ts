// Functions that compute reachable limb targets for the left side.
import {
  addPoints,
  createFrame,
  getOrigin,
  measureDistance,
  movePoint,
  orientFrame,
  ORIGIN,
  subtractPoints,
  transformPoint,
  Vector3,
  type Point,
} from '../math';
import {
  FOREARM_LENGTH,
  GRIP_CENTER,
  HIP,
  SHIN_LENGTH,
  SHOULDER,
  THIGH_LENGTH,
  UPPER_ARM_LENGTH,
} from './dimensions';
import { getFootFrame, getGirdleFrame, solveArm } from './limbs';
import type { ArmPose, FootPose, LegPose, TorsoPose } from './Pose';
import { solveTorso } from './skeleton';

/** The shoulder-to-wrist distance of an arm that is straight but not hyperextended. */
const LOCKOUT_LENGTH = UPPER_ARM_LENGTH + FOREARM_LENGTH - 0.1;
/** The hinge of the toes in foot coordinates, and its height above the sole. */
const TOE_JOINT: Point = [0, -7.4, 11.5];
const TOE_JOINT_HEIGHT = 1.6;

export const STANDING: TorsoPose & LegPose = { pelvis: [0, 93.6, 2], pitch: 0, ankle: [14, 9, 0] };

/** Converts `point` from chest coordinates to world coordinates. */
export function getChestPoint(torso: TorsoPose, point: Point): Point {
  return transformPoint(solveTorso(torso).chest, point);
}

/** Moves `pose.grip`, which must be within reach, along `direction` until the arm is straight. */
export function getLockoutGrip(pose: TorsoPose & ArmPose, direction: Point): Point {
  const { chest } = solveTorso(pose);
  let { grip } = pose;
  for (let step = 64; step > 0.01; step /= 2) {
    const candidate = movePoint(grip, direction, step);
    const { upperArm, hand } = solveArm(chest, { ...pose, grip: candidate });
    if (measureDistance(getOrigin(upperArm), getOrigin(hand)) <= LOCKOUT_LENGTH) grip = candidate;
  }
  return grip;
}

type ArmDirections = { upperArm: Point; forearm: Point; thumb: Point; shoulderOffset?: Point };

/**
 * Forward kinematics with a straight wrist. `upperArm` and `forearm` are world directions that
 * must differ by a few degrees, since their difference defines the elbow's hinge.
 */
export function poseArm(torso: TorsoPose, directions: ArmDirections): ArmPose {
  const { upperArm, forearm, thumb, shoulderOffset } = directions;
  const { chest } = solveTorso(torso);
  const wristOffset = movePoint(
    movePoint(ORIGIN, upperArm, UPPER_ARM_LENGTH),
    forearm,
    FOREARM_LENGTH,
  );
  const hand = orientFrame(wristOffset, subtractPoints(ORIGIN, forearm), thumb);
  const gripOffset = transformPoint(hand, GRIP_CENTER);
  // The shoulder's position depends on the grip's, so iterate to the fixed point.
  let grip = transformPoint(chest, SHOULDER);
  for (let iteration = 0; iteration < 4; iteration++)
    grip = addPoints(
      transformPoint(getGirdleFrame(chest, grip, shoulderOffset), SHOULDER),
      gripOffset,
    );
  return {
    grip,
    elbowPole: getPole(upperArm, forearm),
    thumbAxis: new Vector3().setFromMatrixColumn(hand, 2).toArray(),
    shoulderOffset,
  };
}

/** Forward kinematics. `thigh` and `shin` are world directions that must differ by a few degrees. */
export function poseLeg(torso: TorsoPose, { thigh, shin }: { thigh: Point; shin: Point }): LegPose {
  const knee = movePoint(addPoints(torso.pelvis, HIP), thigh, THIGH_LENGTH);
  return { ankle: movePoint(knee, shin, SHIN_LENGTH), kneePole: getPole(thigh, shin) };
}

/** Returns the pose of a foot whose ball touches a surface at `contact`. */
export function plantFoot(contact: Point, angles: Omit<FootPose, 'ankle'>): FootPose {
  const toeJoint = transformPoint(createFrame(contact, angles.footPitch), [0, TOE_JOINT_HEIGHT, 0]);
  const toeJointOffset = transformPoint(getFootFrame({ ...angles, ankle: ORIGIN }), TOE_JOINT);
  return { ...angles, ankle: subtractPoints(toeJoint, toeJointOffset) };
}

function getPole(upperDirection: Point, lowerDirection: Point): Point {
  return movePoint(movePoint(ORIGIN, upperDirection, 1), lowerDirection, -1);
}
