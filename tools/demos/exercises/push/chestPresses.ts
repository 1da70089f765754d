import type { DemosBySlug } from '../../Demo';
import { createPressBench, getPressBenchTorso } from '../../equipment/benches';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import type { LegPose, Pose } from '../../figure/Pose';
import { getChestPoint, getLockoutGrip } from '../../figure/posing';
import { lerp, type Point } from '../../math';

const BENCH_LEGS: LegPose = { ankle: [27, 9, 34], kneePole: [0.3, 1, 0.7], footYaw: 16 };
const RETRACTED_SHOULDER: Point = [0, 0, -1.5];

export const CHEST_PRESS_DEMOS: DemosBySlug = {
  'barbell-bench-press': {
    view: { azimuth: 36, elevation: 34 },
    stillPhase: 0.08,
    getPose(phase) {
      const torso = getPressBenchTorso(0);
      const bottom: Pose = {
        ...torso,
        ...BENCH_LEGS,
        shoulderOffset: RETRACTED_SHOULDER,
        grip: getChestPoint(torso, [35, 36.5, 15]),
        elbowPole: [0.7, -1, 0.6],
      };
      const [x, lockoutY, lockoutZ] = getLockoutGrip({ ...bottom, grip: [35, 80, -47] }, [0, 1, 0]);
      const [, bottomY, bottomZ] = bottom.grip;
      return {
        ...bottom,
        grip: [x, lerp(lockoutY, bottomY, phase), lerp(lockoutZ, bottomZ, phase ** 1.4)],
      };
    },
    createEquipment: ({ pose }) => [...createPressBench(0), ...createBarbell(pose.grip)],
  },
  'incline-dumbbell-press': {
    view: { azimuth: 38, elevation: 24 },
    stillPhase: 0.45,
    getPose(phase) {
      const pose: Pose = {
        ...getPressBenchTorso(30),
        ...BENCH_LEGS,
        shoulderOffset: RETRACTED_SHOULDER,
        grip: [18, 110, -42],
        elbowPole: [0.9, -1, 0.4],
        thumbAxis: [-1, 0, -0.35 * phase],
      };
      const [x, y, z] = getLockoutGrip(pose, [0, 1, 0]);
      return {
        ...pose,
        grip: [
          lerp(x, 42, Math.sin((phase * Math.PI) / 2)),
          lerp(y, 93, phase ** 1.3),
          lerp(z, -32, phase),
        ],
      };
    },
    createEquipment: ({ skeleton }) => [
      ...createPressBench(30),
      ...createHeldDumbbells(skeleton.sides, 8),
    ],
  },
};
