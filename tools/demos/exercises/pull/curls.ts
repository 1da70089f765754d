import type { DemosBySlug } from '../../Demo';
import { createSeatWithBackrest } from '../../equipment/benches';
import {
  createRope,
  createStraightBar,
  type CableAttachment,
} from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import type { Pose, TorsoPose } from '../../figure/Pose';
import { poseArm, STANDING } from '../../figure/posing';
import type { Shape } from '../../geometry/Shape';
import { getDirection, lerp, replaceX, type Point } from '../../math';

const LOW_PULLEY: Point = [0, 16, 62];
const PLATE_RADIUS = 14;
const BACKREST_INCLINE = 60;

function getDumbbellCurlPose(phase: number, grip: 'underhand' | 'neutral'): Pose {
  const forearmAngle = lerp(10, 142, phase);
  const isUnderhand = grip === 'underhand';
  return {
    ...STANDING,
    ...poseArm(STANDING, {
      upperArm: getDirection(lerp(3, 10, phase), 8),
      forearm: getDirection(
        forearmAngle + (isUnderhand ? 4 : 0),
        lerp(isUnderhand ? 12 : 8, 0, phase),
      ),
      thumb: isUnderhand ? [1, 0, 0] : getDirection(forearmAngle + 90),
    }),
  };
}

function getBarCurlPose(phase: number, grip: 'underhand' | 'overhand'): Pose {
  const thumbAxis: Point = [grip === 'underhand' ? 1 : -1, 0, 0];
  const arm = poseArm(STANDING, {
    upperArm: getDirection(lerp(9, 13, phase), 7),
    forearm: getDirection(lerp(17, 142, phase), 4),
    thumb: thumbAxis,
  });
  return { ...STANDING, ...arm, grip: replaceX(arm.grip, 25), thumbAxis };
}

function createLowPulleyTower(attachment: CableAttachment, phase: number): Shape[] {
  return createCableTower({ pulley: LOW_PULLEY, attachment, lift: 50 * phase, height: 150 });
}

export const CURL_DEMOS: DemosBySlug = {
  'dumbbell-curl': {
    view: { azimuth: 36, elevation: 12 },
    stillPhase: 0.5,
    stillMinY: 76,
    getPose: (phase) => getDumbbellCurlPose(phase, 'underhand'),
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides),
  },
  'hammer-curl': {
    view: { azimuth: 48, elevation: 12 },
    stillPhase: 0.6,
    stillMinY: 76,
    getPose: (phase) => getDumbbellCurlPose(phase, 'neutral'),
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides),
  },
  'incline-dumbbell-curl': {
    view: { azimuth: 56, elevation: 14 },
    stillPhase: 0.7,
    getPose(phase) {
      const torso: TorsoPose = { pelvis: [0, 53, 0], pitch: BACKREST_INCLINE - 90, neckFlexion: 8 };
      return {
        ...torso,
        ...poseArm(torso, {
          upperArm: getDirection(lerp(-2, 3, phase), 13),
          forearm: getDirection(lerp(6, 132, phase), 16),
          thumb: [1, 0, 0],
        }),
        ankle: [14, 9, 46],
        kneePole: [0.1, 1, 1],
      };
    },
    createEquipment: ({ pose, skeleton }) => [
      ...createSeatWithBackrest(pose.pelvis, BACKREST_INCLINE),
      ...createHeldDumbbells(skeleton.sides),
    ],
  },
  'barbell-curl': {
    view: { azimuth: 26, elevation: 12 },
    stillPhase: 0.45,
    getPose: (phase) => getBarCurlPose(phase, 'underhand'),
    createEquipment: ({ pose }) => createBarbell(pose.grip, PLATE_RADIUS),
  },
  'reverse-curl': {
    view: { azimuth: 32, elevation: 12 },
    stillPhase: 0.35,
    getPose: (phase) => getBarCurlPose(phase, 'overhand'),
    createEquipment: ({ pose }) => createBarbell(pose.grip, PLATE_RADIUS),
  },
  'cable-curl': {
    view: { azimuth: 56, elevation: 12 },
    stillPhase: 0.5,
    stillMinY: 76,
    getPose: (phase) => getBarCurlPose(phase, 'underhand'),
    createEquipment: ({ pose, phase }) =>
      createLowPulleyTower(createStraightBar(pose.grip, 32), phase),
  },
  'rope-hammer-curl': {
    view: { azimuth: 60, elevation: 12 },
    stillPhase: 0.6,
    stillMinY: 76,
    getPose(phase) {
      const forearmAngle = lerp(26, 138, phase);
      return {
        ...STANDING,
        ...poseArm(STANDING, {
          upperArm: getDirection(lerp(11, 14, phase), 3),
          forearm: getDirection(forearmAngle, -9),
          thumb: getDirection(forearmAngle + 90, lerp(35, 10, phase)),
        }),
      };
    },
    createEquipment: ({ skeleton, phase }) =>
      createLowPulleyTower(createRope(skeleton, LOW_PULLEY, 'thumb'), phase),
  },
};
