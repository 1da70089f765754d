import type { DemosBySlug } from '../../Demo';
import { createRope } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import type { Pose } from '../../figure/Pose';
import { getLockoutGrip, STANDING } from '../../figure/posing';
import { lerp, lerpPoints, type Point } from '../../math';

const FACE_PULL_PULLEY: Point = [0, 160, 108];

export const REAR_DELT_DEMOS: DemosBySlug = {
  'face-pull': {
    view: { azimuth: 132, elevation: 14 },
    stillPhase: 0.9,
    stillMinY: 80,
    getPose(phase) {
      const pose: Pose = {
        ...STANDING,
        pelvis: [0, 93, 0],
        pitch: -3,
        shoulderOffset: [0, 0, lerp(2.5, -2.5, phase)],
        grip: [8, 156, 30],
        elbowPole: [1, lerp(0, -0.35, phase), -0.4 * phase],
        thumbAxis: lerpPoints([-0.5, 0.8, -0.35], [-0.25, 0.25, -1], phase),
      };
      const [x, y, z] = getLockoutGrip(pose, [0, 0, 1]);
      return { ...pose, grip: [lerp(x, 26, phase ** 1.3), lerp(y, 169, phase), lerp(z, 1, phase)] };
    },
    createEquipment: ({ skeleton, phase }) =>
      createCableTower({
        pulley: FACE_PULL_PULLEY,
        attachment: createRope(skeleton, FACE_PULL_PULLEY, 'thumb'),
        lift: 66 * phase,
        height: 184,
      }),
  },
};
