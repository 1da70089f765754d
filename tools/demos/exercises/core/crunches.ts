import type { DemosBySlug } from '../../Demo';
import type { TorsoPose } from '../../figure/Pose';
import { getChestPoint } from '../../figure/posing';
import { createFrame, lerp, ORIGIN, transformPoint } from '../../math';

export const CRUNCH_DEMOS: DemosBySlug = {
  crunch: {
    view: { azimuth: 72, elevation: 32 },
    stillPhase: 0.8,
    getPose(phase) {
      const spineFlexion = lerp(3, 42, phase);
      const torso: TorsoPose = { pelvis: [0, 11, 0], pitch: -90, spineFlexion, neckFlexion: 6 };
      const chestRotation = createFrame(ORIGIN, torso.pitch + spineFlexion);
      return {
        ...torso,
        grip: getChestPoint(torso, [9, 71, 3]),
        elbowPole: transformPoint(chestRotation, [1, 0, 0.6]),
        openHand: {
          palmNormal: [-1, 0, 0],
          fingerAxis: transformPoint(chestRotation, [-0.2, 0.7, -0.7]),
        },
        ankle: [12, 9, 54],
        kneePole: [0.05, 1, 0],
        footYaw: 4,
      };
    },
    createEquipment: () => [],
  },
};
