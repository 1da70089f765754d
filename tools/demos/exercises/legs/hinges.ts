import type { DemosBySlug } from '../../Demo';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import type { LegPose, Pose, TorsoPose } from '../../figure/Pose';
import { getLockoutGrip } from '../../figure/posing';
import { getDirection, lerp, type Point } from '../../math';
import { poseBackRack } from './armPoses';

function poseHinge(phase: number): TorsoPose & LegPose {
  return {
    pelvis: [0, lerp(93.2, 87.5, phase ** 2), lerp(1, -24, phase)],
    pitch: lerp(2, 76, phase),
    spineFlexion: -6 * phase,
    neckFlexion: -12 * phase,
    ankle: [13, 9, 0],
    footYaw: 6,
  };
}

/** The hands hang at arm's length below `reachableGrip`. */
function poseRomanianDeadlift(phase: number, reachableGrip: Point): Pose {
  const pose: Pose = { ...poseHinge(phase), grip: reachableGrip, elbowPole: [0.6, 0, -1] };
  return { ...pose, grip: getLockoutGrip(pose, [0, -1, 0]) };
}

export const HINGE_DEMOS: DemosBySlug = {
  'romanian-deadlift': {
    view: { azimuth: 99, elevation: 8 },
    stillPhase: 0.9,
    getPose: (phase) => poseRomanianDeadlift(phase, [26, 100, lerp(13, 7.5, phase)]),
    createEquipment: ({ pose }) => createBarbell(pose.grip, 16),
  },
  'dumbbell-romanian-deadlift': {
    view: { azimuth: 99, elevation: 8 },
    stillPhase: 0.9,
    getPose: (phase) => poseRomanianDeadlift(phase, [19, 100, lerp(18, 11, phase)]),
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides),
  },
  'good-morning': {
    view: { azimuth: 97, elevation: 15 },
    stillPhase: 0.9,
    getPose(phase) {
      const body = poseHinge(phase);
      return { ...body, ...poseBackRack(body, getDirection(-12 - body.pitch, 11)) };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip, 12),
  },
};
