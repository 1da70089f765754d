import type { Point } from '../math';

export type TorsoPose = {
  /** The midpoint of the hip joints. */
  pelvis: Point;
  /** 0 is upright, 90 prone with the head towards +z, and -90 supine with the head towards -z. */
  pitch: number;
  /** Positive values round the back; negative values arch it. */
  spineFlexion?: number;
  /** Positive values turn the chest to the figure's left. */
  spineTwist?: number;
  neckFlexion?: number;
};

export type ArmPose = {
  /** The centre of the handle in a fist, or the contact point of an open palm. */
  grip: Point;
  /** The direction in which the elbow points. It must not be parallel to the arm. */
  elbowPole: Point;
  /** The handle's axis, towards the thumb. The default, [-1, 0, 0], is an overhand grip. */
  thumbAxis?: Point;
  /** Opens the hand and replaces `thumbAxis`. */
  openHand?: { palmNormal: Point; fingerAxis: Point };
  /** In chest coordinates: +y shrugs, +z protracts and -z retracts. */
  shoulderOffset?: Point;
};

export type FootPose = {
  /** The ankle joint, which is 9 cm above the sole. */
  ankle: Point;
  /** Positive values point the toes down. */
  footPitch?: number;
  /** Positive values turn the toes out. */
  footYaw?: number;
  /** Pitches the foot further while the toes keep `footPitch`. */
  heelLift?: number;
};

export type LegPose = FootPose & {
  /** The direction in which the knee points. The default follows the toes of a standing figure. */
  kneePole?: Point;
};

/**
 * Limb targets are world coordinates of the left side. The right side takes the same targets,
 * overridden by `right`, and is then mirrored: a positive x is outward on both sides.
 */
export type Pose = TorsoPose & ArmPose & LegPose & { right?: Partial<ArmPose & LegPose> };
