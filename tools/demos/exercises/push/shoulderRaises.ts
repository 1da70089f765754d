import type { DemosBySlug } from '../../Demo';
import { createHeldDumbbells } from '../../equipment/freeWeights';
import { poseArm, STANDING } from '../../figure/posing';
import { getDirection, lerp } from '../../math';

export const SHOULDER_RAISE_DEMOS: DemosBySlug = {
  'dumbbell-lateral-raise': {
    view: { azimuth: 28, elevation: 14 },
    stillPhase: 0.9,
    getPose(phase) {
      const torso = { ...STANDING, pitch: 4 };
      const [x, y] = getDirection(0, lerp(11, 88, phase));
      return {
        ...torso,
        ...poseArm(torso, {
          upperArm: [x, y, lerp(-0.05, 0.2, phase)],
          forearm: [x, y - 0.05, lerp(0.22, 0.55, phase)],
          thumb: [0, 0.1, 1],
        }),
      };
    },
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides, 6),
  },
};
