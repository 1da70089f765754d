import type { DemosBySlug } from '../../Demo';
import { createSeatWithBackrest } from '../../equipment/benches';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import { getLockoutGrip, STANDING } from '../../figure/posing';
import type { Side } from '../../figure/skeleton';
import type { Shape } from '../../geometry/Shape';
import { getDirection, lerp, lerpPoints, smoothstep, type Point } from '../../math';
import { SEATED, SEATED_INCLINE } from './positions';

const DUMBBELL_ELBOW_POLE: Point = [0.9, -1, 0.45];
const DUMBBELL_LOCKOUT_GRIP = getLockoutGrip(
  { ...SEATED, grip: [18, 130, 0], elbowPole: DUMBBELL_ELBOW_POLE },
  [0, 1, 0],
);

function createSeatAndDumbbells(sides: Side[]): Shape[] {
  return [
    ...createSeatWithBackrest(SEATED.pelvis, SEATED_INCLINE),
    ...createHeldDumbbells(sides, 7),
  ];
}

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
  'seated-dumbbell-press': {
    view: { azimuth: 26, elevation: 10 },
    stillPhase: 0.3,
    stillMinY: 42,
    getPose(phase) {
      const [x, y, z] = DUMBBELL_LOCKOUT_GRIP;
      return {
        ...SEATED,
        grip: [lerp(42, x, phase ** 2.2), lerp(122, y, phase), lerp(7, z, phase)],
        elbowPole: DUMBBELL_ELBOW_POLE,
        thumbAxis: [-1, 0, lerp(-0.3, 0, phase)],
      };
    },
    createEquipment: ({ skeleton }) => createSeatAndDumbbells(skeleton.sides),
  },
  'arnold-press': {
    view: { azimuth: 26, elevation: 10 },
    stillPhase: 0.4,
    stillMinY: 42,
    getPose(phase) {
      const [x, y, z] = DUMBBELL_LOCKOUT_GRIP;
      const rotation = smoothstep(phase, 0, 0.9);
      const outwardOffset = 19 * Math.sin(phase * Math.PI);
      return {
        ...SEATED,
        grip: [x + outwardOffset, lerp(110, y, phase), lerp(21, z, phase)],
        elbowPole: lerpPoints([0.05, -1, 0.45], DUMBBELL_ELBOW_POLE, rotation),
        // The thumbs point outward, then backward, then inward.
        thumbAxis: getDirection(-90, lerp(90, -90, rotation)),
      };
    },
    createEquipment: ({ skeleton }) => createSeatAndDumbbells(skeleton.sides),
  },
};
