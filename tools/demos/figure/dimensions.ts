import type { Point } from '../math';

export const UPPER_ARM_LENGTH = 30;
export const FOREARM_LENGTH = 26;
export const THIGH_LENGTH = 43;
export const SHIN_LENGTH = 42;
export const DEFAULT_FOOT_YAW = 10;

/** The left shoulder joint in chest coordinates. */
export const SHOULDER: Point = [19.2, 48.5, -0.5];
/** The left hip joint in pelvis coordinates. */
export const HIP: Point = [8.8, 0, 0];
/** The centre of a held handle in hand coordinates: +y is proximal, +z radial and -x palmar. */
export const GRIP_CENTER: Point = [-2, -7.6, 0];
/** The contact point of an open palm in hand coordinates. */
export const PALM_CENTER: Point = [-2, -5, 0];
/** The distance from the elbow to a held handle. */
export const ELBOW_TO_GRIP_LENGTH = FOREARM_LENGTH - GRIP_CENTER[1];
