import type { DemosBySlug } from '../../Demo';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import type { ArmPose, Pose } from '../../figure/Pose';
import { getLockoutGrip, STANDING } from '../../figure/posing';
import { lerp } from '../../math';

/** The straight arm hangs at the x and z of `arm.grip`. */
function getShrugPose(phase: number, arm: ArmPose): Pose {
  const pose: Pose = { ...STANDING, ...arm, shoulderOffset: [-phase, lerp(-1.5, 6.5, phase), 0] };
  return { ...pose, grip: getLockoutGrip(pose, [0, -1, 0]) };
}

export const SHRUG_DEMOS: DemosBySlug = {
  'barbell-shrug': {
    view: { azimuth: 148, elevation: 16 },
    stillPhase: 1,
    getPose: (phase) => getShrugPose(phase, { grip: [25, 100, 14], elbowPole: [0.6, 0, -1] }),
    createEquipment: ({ pose }) => createBarbell(pose.grip),
  },
  'dumbbell-shrug': {
    view: { azimuth: 148, elevation: 16 },
    stillPhase: 1,
    stillMinY: 68,
    getPose: (phase) =>
      getShrugPose(phase, { grip: [28, 100, 3], elbowPole: [0.1, 0, -1], thumbAxis: [0, 0, 1] }),
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides, 8),
  },
};
