import type { DemosBySlug } from '../../Demo';
import { createRope } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import type { TorsoPose } from '../../figure/Pose';
import { getChestPoint } from '../../figure/posing';
import { createFrame, lerp, ORIGIN, transformPoint, type Point } from '../../math';
import { getKneelingPose } from './kneeling';

const HIGH_PULLEY: Point = [0, 178, 62];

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
  'cable-crunch': {
    view: { azimuth: 64, elevation: 6 },
    stillPhase: 0.15,
    getPose(phase) {
      const body = {
        ...getKneelingPose(-14),
        pitch: lerp(24, 34, phase),
        spineFlexion: lerp(-4, 60, phase),
        neckFlexion: 10,
      };
      const chestRotation = createFrame(ORIGIN, body.pitch + body.spineFlexion);
      return {
        ...body,
        grip: getChestPoint(body, [14, 70, 9]),
        elbowPole: transformPoint(chestRotation, [0.1, -1, 0.6]),
        thumbAxis: transformPoint(chestRotation, [0, -0.1, -1]),
      };
    },
    createEquipment: ({ skeleton, phase }) =>
      createCableTower({
        pulley: HIGH_PULLEY,
        attachment: createRope(skeleton, HIGH_PULLEY, 'littleFinger'),
        lift: 58 * phase,
        boomLength: 34,
        height: 184,
      }),
  },
};
