// Inverse kinematics of the left arm and leg. A bone's frame has its origin at the proximal
// joint, and the bone extends along -y.
import {
  addPoints,
  createFrame,
  degToRad,
  getOrigin,
  offsetFrame,
  orientFrame,
  ORIGIN,
  smoothstep,
  subtractPoints,
  toVector,
  transformPoint,
  Vector3,
  type Matrix4,
  type Point,
} from '../math';
import {
  DEFAULT_FOOT_YAW,
  ELBOW_TO_GRIP_LENGTH,
  FOREARM_LENGTH,
  GRIP_CENTER,
  HIP,
  PALM_CENTER,
  SHIN_LENGTH,
  SHOULDER,
  THIGH_LENGTH,
  UPPER_ARM_LENGTH,
} from './dimensions';
import type { ArmPose, FootPose, LegPose } from './Pose';

/** Returns the middle joint of a two-bone chain from `root` to `target`, and its hinge axis. */
function solveJoint(
  root: Point,
  target: Point,
  upperLength: number,
  lowerLength: number,
  pole: Point,
) {
  const axis = toVector(subtractPoints(target, root));
  const distance = Math.min(axis.length(), upperLength + lowerLength - 0.02);
  const axial = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const radial = Math.sqrt(Math.max(0, upperLength ** 2 - axial ** 2));
  const poleAxis = toVector(pole).projectOnPlane(axis.normalize()).normalize();
  const joint = toVector(root).addScaledVector(axis, axial).addScaledVector(poleAxis, radial);
  return { joint: joint.toArray(), hingeAxis: poleAxis.cross(axis) };
}

function createBoneFrame(start: Point, end: Point, xAxis: Vector3): Matrix4 {
  const yAxis = subtractPoints(start, end);
  return orientFrame(start, yAxis, xAxis.clone().cross(toVector(yAxis)).toArray());
}

/** Returns the frame of the shoulder girdle, which elevates as `grip` rises. */
export function getGirdleFrame(chest: Matrix4, grip: Point, shoulderOffset = ORIGIN): Matrix4 {
  const [, gripHeight] = transformPoint(chest.clone().invert(), grip);
  const elevation = smoothstep(gripHeight, 10, 115);
  return offsetFrame(chest, addPoints(shoulderOffset, [-1.2 * elevation, 5 * elevation, 0]));
}

function getHandFrame(shoulder: Point, pose: ArmPose): Matrix4 {
  const { grip, elbowPole, openHand, thumbAxis = [-1, 0, 0] } = pose;
  if (openHand) {
    const fingertip = addPoints(grip, openHand.fingerAxis);
    const palm = createBoneFrame(grip, fingertip, toVector(openHand.palmNormal).negate());
    return offsetFrame(palm, subtractPoints(ORIGIN, PALM_CENTER));
  }
  const elbow = solveJoint(shoulder, grip, UPPER_ARM_LENGTH, ELBOW_TO_GRIP_LENGTH, elbowPole);
  const yAxis = toVector(subtractPoints(elbow.joint, grip)).projectOnPlane(toVector(thumbAxis));
  const handle = orientFrame(grip, yAxis.toArray(), thumbAxis);
  return offsetFrame(handle, subtractPoints(ORIGIN, GRIP_CENTER));
}

export function solveArm(chest: Matrix4, pose: ArmPose) {
  const girdle = getGirdleFrame(chest, pose.grip, pose.shoulderOffset);
  const shoulder = transformPoint(girdle, SHOULDER);
  const hand = getHandFrame(shoulder, pose);
  const wrist = getOrigin(hand);
  const elbow = solveJoint(shoulder, wrist, UPPER_ARM_LENGTH, FOREARM_LENGTH, pose.elbowPole);
  const thumbAxis = new Vector3().setFromMatrixColumn(hand, 2).toArray();
  return {
    girdle,
    upperArm: createBoneFrame(shoulder, elbow.joint, elbow.hingeAxis.negate()),
    forearm: orientFrame(elbow.joint, subtractPoints(elbow.joint, wrist), thumbAxis),
    hand,
  };
}

export function getFootFrame(pose: FootPose): Matrix4 {
  const { ankle, footPitch, heelLift, footYaw = DEFAULT_FOOT_YAW } = pose;
  return offsetFrame(createFrame(ankle, footPitch), ORIGIN, heelLift, footYaw);
}

export function solveLeg(pelvis: Matrix4, pose: LegPose) {
  const { ankle, footYaw = DEFAULT_FOOT_YAW } = pose;
  const kneePole = pose.kneePole ?? [Math.tan(degToRad(footYaw)), 0.3, 1];
  const hip = transformPoint(pelvis, HIP);
  const knee = solveJoint(hip, ankle, THIGH_LENGTH, SHIN_LENGTH, kneePole);
  return {
    thigh: createBoneFrame(hip, knee.joint, knee.hingeAxis),
    shin: createBoneFrame(knee.joint, ankle, knee.hingeAxis),
    foot: getFootFrame(pose),
  };
}
