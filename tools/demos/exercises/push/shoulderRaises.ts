import type { DemosBySlug } from '../../Demo';
import { createSingleHandle } from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import type { Pose } from '../../figure/Pose';
import { getLockoutGrip, poseArm, STANDING } from '../../figure/posing';
import { getDirection, lerp, lerpPoints, type Point } from '../../math';

const LATERAL_RAISE_PULLEY: Point = [-52, 18, 24];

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
  'cable-lateral-raise': {
    view: { azimuth: 24, elevation: 10 },
    stillPhase: 0.9,
    stillMinY: 72,
    getPose(phase) {
      const [x, y] = getDirection(0, lerp(-4, 89, phase));
      return {
        ...STANDING,
        ...poseArm(STANDING, {
          upperArm: [x, y, 0.18],
          forearm: [x - 0.08, y, 0.48],
          thumb: [0, 0, 1],
        }),
        right: poseArm(STANDING, {
          upperArm: getDirection(-3, 9),
          forearm: getDirection(9, 6),
          thumb: [0, 0, 1],
        }),
      };
    },
    createEquipment: ({ skeleton, phase }) =>
      createCableTower({
        pulley: LATERAL_RAISE_PULLEY,
        attachment: createSingleHandle(skeleton.left, LATERAL_RAISE_PULLEY),
        lift: 44 * phase,
        yaw: -90,
        height: 184,
      }),
  },
  'front-raise': {
    view: { azimuth: 52, elevation: 14 },
    stillPhase: 0.85,
    stillMinY: 75,
    getPose(phase) {
      const armAngle = lerp(10, 86, phase);
      return {
        ...STANDING,
        ...poseArm(STANDING, {
          upperArm: getDirection(armAngle),
          forearm: getDirection(armAngle + 10),
          thumb: [-1, 0, 0],
        }),
      };
    },
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides, 6),
  },
  'upright-row': {
    view: { azimuth: 24, elevation: 12 },
    stillPhase: 0.95,
    getPose(phase) {
      const pose: Pose = {
        ...STANDING,
        grip: [25, 100, 13.5],
        elbowPole: [1, lerp(0.2, 0.7, phase), -0.3],
      };
      return { ...pose, grip: lerpPoints(getLockoutGrip(pose, [0, -1, 0]), [25, 125, 17], phase) };
    },
    createEquipment: ({ pose }) => createBarbell(pose.grip, 15),
  },
};
