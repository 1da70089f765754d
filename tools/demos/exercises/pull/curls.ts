import type { DemosBySlug } from '../../Demo';
import { createHeldDumbbells } from '../../equipment/freeWeights';
import type { Pose } from '../../figure/Pose';
import { poseArm, STANDING } from '../../figure/posing';
import { getDirection, lerp } from '../../math';

function getCurlPose(phase: number, grip: 'underhand' | 'neutral'): Pose {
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

export const CURL_DEMOS: DemosBySlug = {
  'dumbbell-curl': {
    view: { azimuth: 36, elevation: 12 },
    stillPhase: 0.5,
    stillMinY: 76,
    getPose: (phase) => getCurlPose(phase, 'underhand'),
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides),
  },
  'hammer-curl': {
    view: { azimuth: 48, elevation: 12 },
    stillPhase: 0.6,
    stillMinY: 76,
    getPose: (phase) => getCurlPose(phase, 'neutral'),
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides),
  },
};
