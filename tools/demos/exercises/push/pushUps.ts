import type { DemosBySlug } from '../../Demo';
import { plantFoot } from '../../figure/posing';
import { getDirection, lerp, movePoint, replaceX } from '../../math';

export const PUSH_UP_DEMOS: DemosBySlug = {
  'push-up': {
    view: { azimuth: 52, elevation: 12 },
    stillPhase: 0.1,
    getPose(phase) {
      const pitch = lerp(71.9, 87.5, phase);
      const foot = plantFoot([9, 0, -85], { heelLift: pitch - 12, footYaw: 0 });
      const pelvis = movePoint(replaceX(foot.ankle, 0), getDirection(180 - pitch), 84.8);
      return {
        ...foot,
        pelvis,
        pitch,
        neckFlexion: -10,
        kneePole: [0, -1, 0],
        grip: [28, 0, 46],
        elbowPole: [0.7, 0.5, -1],
        openHand: { palmNormal: [0, -1, 0], fingerAxis: [0.1, 0, 1] },
      };
    },
    createEquipment: () => [],
  },
};
