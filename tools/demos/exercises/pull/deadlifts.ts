import type { DemosBySlug } from '../../Demo';
import { createBarbell } from '../../equipment/freeWeights';
import type { LegPose, Pose } from '../../figure/Pose';
import { getLockoutGrip } from '../../figure/posing';
import { lerp } from '../../math';

const PLATE_RADIUS = 22.5;

type DeadliftStance = {
  legs: LegPose;
  gripX: number;
  /** With straight arms, these values rest the plates on the floor. */
  start: { pelvisY: number; pelvisZ: number; pitch: number };
  lockoutPelvisY: number;
};

const CONVENTIONAL: DeadliftStance = {
  legs: { ankle: [12, 9, 0], footYaw: 6 },
  gripX: 26,
  start: { pelvisY: 66.6, pelvisZ: -33, pitch: 70 },
  lockoutPelvisY: 93.7,
};

const SUMO: DeadliftStance = {
  legs: { ankle: [40, 9, 2], footYaw: 36, kneePole: [1, 0.3, 0.9] },
  gripX: 18,
  start: { pelvisY: 58.2, pelvisZ: -29, pitch: 58 },
  lockoutPelvisY: 87.8,
};

function getDeadliftPose(phase: number, stance: DeadliftStance): Pose {
  const { legs, gripX, start, lockoutPelvisY } = stance;
  // The knees extend before the hips, so that they clear the bar's path.
  const kneeExtension = 1 - (1 - phase) ** 2;
  const hipExtension = phase ** 1.8;
  const pose: Pose = {
    ...legs,
    pelvis: [
      0,
      lerp(start.pelvisY, lockoutPelvisY, kneeExtension),
      lerp(start.pelvisZ, 0, hipExtension),
    ],
    pitch: lerp(start.pitch, 1, hipExtension),
    spineFlexion: -4,
    neckFlexion: lerp(-10, 2, hipExtension),
    grip: [gripX, lerp(50, 100, phase), lerp(8, 10.5, hipExtension)],
    elbowPole: [0.6, 0, -1],
  };
  return { ...pose, grip: getLockoutGrip(pose, [0, -1, 0]) };
}

export const DEADLIFT_DEMOS: DemosBySlug = {
  deadlift: {
    view: { azimuth: 58, elevation: 20 },
    stillPhase: 0.25,
    getPose: (phase) => getDeadliftPose(phase, CONVENTIONAL),
    createEquipment: ({ pose }) => createBarbell(pose.grip, PLATE_RADIUS),
  },
  'sumo-deadlift': {
    view: { azimuth: 28, elevation: 12 },
    stillPhase: 0.25,
    getPose: (phase) => getDeadliftPose(phase, SUMO),
    createEquipment: ({ pose }) => createBarbell(pose.grip, PLATE_RADIUS),
  },
};
