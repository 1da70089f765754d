import type { DemosBySlug } from '../../Demo';
import { createBarbell } from '../../equipment/freeWeights';
import { getLockoutGrip, STANDING } from '../../figure/posing';
import { lerp, smoothstep, type Point } from '../../math';

export const SHOULDER_PRESS_DEMOS: DemosBySlug = {
  'overhead-press': {
    view: { azimuth: 26, elevation: 12 },
    stillPhase: 0.66,
    getPose(phase) {
      // The head moves back under the bar once the bar has passed it.
      const lockout = smoothstep(phase, 0.5, 1);
      const elbowPole: Point = [lerp(0.3, 1.2, phase), -1, 0.8];
      const [x, topY, topZ] = getLockoutGrip(
        { ...STANDING, elbowPole, grip: [29, 170, 2.5] },
        [0, 1, 0],
      );
      return {
        ...STANDING,
        pitch: lerp(-5, 0, lockout),
        neckFlexion: lerp(-8, 2, lockout),
        grip: [x, lerp(144.5, topY, phase), lerp(lerp(12, 9, phase), topZ, lockout)],
        elbowPole,
      };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip, 17),
  },
};
