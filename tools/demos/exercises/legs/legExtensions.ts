import type { DemosBySlug } from '../../Demo';
import { createSeatWithBackrest } from '../../equipment/benches';
import { createBeams, createFloorRail } from '../../equipment/frames';
import { createFixedHandles, createLever, createWeightStack } from '../../equipment/machines';
import { createRollers } from '../../equipment/pads';
import type { TorsoPose } from '../../figure/Pose';
import { poseLeg } from '../../figure/posing';
import { createFrame, getDirection, getOrigin, lerp, replaceX, transformPoint } from '../../math';

const BACKREST_INCLINE = 76;

export const LEG_EXTENSION_DEMOS: DemosBySlug = {
  'leg-extension': {
    view: { azimuth: 50, elevation: 20 },
    stillPhase: 0.8,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: [0, 66, 0],
        pitch: BACKREST_INCLINE - 90,
        neckFlexion: 12,
      };
      const shinAngle = lerp(-4, 85, phase);
      return {
        ...torso,
        ...poseLeg(torso, { thigh: getDirection(89, 3), shin: getDirection(shinAngle, 3 * phase) }),
        footPitch: 8 - shinAngle,
        footYaw: 3,
        grip: [28, 56, 3],
        thumbAxis: [0, 0.35, 1],
        elbowPole: [0.4, 0, -1],
      };
    },
    createEquipment({ pose, skeleton, phase }) {
      const { shin } = skeleton.left;
      const pivot = replaceX(getOrigin(shin), -25);
      const roller = transformPoint(shin, [0, -33, 8.6]);
      return [
        ...createSeatWithBackrest(pose.pelvis, BACKREST_INCLINE, {
          seatDepth: 34,
          backrestLength: 62,
        }),
        ...createFixedHandles(skeleton.sides, [0, 47, -8]),
        ...createBeams([[0, 46, 11], [-25, 46, 11], pivot], 2),
        ...createLever(pivot, roller),
        ...createRollers(roller),
        ...createFloorRail(-52, 11),
        ...createWeightStack(createFrame([0, 0, -52]), 124, 30 * phase),
      ];
    },
  },
};
