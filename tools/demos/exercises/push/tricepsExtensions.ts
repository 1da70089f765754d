import type { DemosBySlug } from '../../Demo';
import { createRope } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import type { TorsoPose } from '../../figure/Pose';
import { plantFoot, poseArm, STANDING } from '../../figure/posing';
import { getDirection, lerp, type Point } from '../../math';

const PUSHDOWN_PULLEY: Point = [0, 190, 50];
const OVERHEAD_PULLEY: Point = [0, 172, -62];

export const TRICEPS_EXTENSION_DEMOS: DemosBySlug = {
  'triceps-rope-pushdown': {
    view: { azimuth: 116, elevation: 10 },
    stillPhase: 0.6,
    stillMinY: 72,
    getPose(phase) {
      const torso: TorsoPose = { pelvis: [0, 92.4, -5], pitch: 13 };
      const forearmAngle = lerp(116, 16, phase);
      return {
        ...STANDING,
        ...torso,
        ...poseArm(torso, {
          upperArm: getDirection(10, 3),
          forearm: getDirection(forearmAngle, lerp(-22, 2, phase ** 1.5)),
          thumb: getDirection(forearmAngle + 90, lerp(-10, -35, phase)),
        }),
      };
    },
    createEquipment: ({ skeleton, phase }) =>
      createCableTower({
        pulley: PUSHDOWN_PULLEY,
        attachment: createRope(skeleton, PUSHDOWN_PULLEY, 'littleFinger'),
        lift: 50 * phase,
        boomLength: 30,
      }),
  },
  'overhead-cable-extension': {
    view: { azimuth: 56, elevation: 8 },
    stillPhase: 0.5,
    stillMinY: 72,
    getPose(phase) {
      const torso: TorsoPose = { pelvis: [0, 86, 0], pitch: 32, neckFlexion: 6 };
      const forearmAngle = lerp(258, 146, phase);
      return {
        ...torso,
        ...poseArm(torso, {
          upperArm: getDirection(140, -1),
          forearm: getDirection(forearmAngle, lerp(-16, -1, phase)),
          thumb: getDirection(forearmAngle + 90, -15),
        }),
        ...plantFoot([13, 0, -28], { heelLift: 24, footYaw: 6 }),
        right: { ankle: [13, 9, 26], heelLift: 0 },
      };
    },
    createEquipment: ({ skeleton, phase }) =>
      createCableTower({
        pulley: OVERHEAD_PULLEY,
        attachment: createRope(skeleton, OVERHEAD_PULLEY, 'littleFinger'),
        lift: 48 * phase,
        yaw: 180,
      }),
  },
};
