import type { DemosBySlug } from '../../Demo';
import { createBarbell } from '../../equipment/freeWeights';
import type { Pose } from '../../figure/Pose';
import { getLockoutGrip } from '../../figure/posing';
import { lerp } from '../../math';

export const HINGE_DEMOS: DemosBySlug = {
  'romanian-deadlift': {
    view: { azimuth: 120, elevation: 10 },
    stillPhase: 0.8,
    getPose(phase) {
      const pose: Pose = {
        pelvis: [0, lerp(93.2, 87.5, phase ** 2), lerp(1, -24, phase)],
        pitch: lerp(2, 76, phase),
        spineFlexion: -6 * phase,
        neckFlexion: -12 * phase,
        grip: [26, 100, lerp(13, 7.5, phase)],
        elbowPole: [0.6, 0, -1],
        ankle: [13, 9, 0],
        footYaw: 6,
      };
      return { ...pose, grip: getLockoutGrip(pose, [0, -1, 0]) };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip),
  },
};
