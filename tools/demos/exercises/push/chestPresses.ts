import type { DemosBySlug } from '../../Demo';
import { createPressBench } from '../../equipment/benches';
import { createBeams, createFloorRail, createPost } from '../../equipment/frames';
import { createBarbell, createHeldDumbbells } from '../../equipment/freeWeights';
import { createRollers } from '../../equipment/pads';
import { createSmithMachine } from '../../equipment/stations';
import type { Pose } from '../../figure/Pose';
import { getChestPoint, getLockoutGrip, poseLeg } from '../../figure/posing';
import type { Side } from '../../figure/skeleton';
import type { Shape } from '../../geometry/Shape';
import { getDirection, lerp, replaceX, transformPoint, type Point } from '../../math';
import { getLyingPosition, type BodyPosition } from './positions';

const INCLINE = 30;
const DECLINE = -15;

type BarPress = {
  position: BodyPosition;
  /** The grip, in chest coordinates, when the bar touches the chest. */
  chestGrip: Point;
  /** The z of the bar at lockout. The default gives a vertical bar path. */
  lockoutZ?: number;
  elbowPole: Point;
};

function getBarPressPose(phase: number, press: BarPress): Pose {
  const { position, chestGrip, elbowPole } = press;
  const [x, bottomY, bottomZ] = getChestPoint(position, chestGrip);
  const lockoutZ = press.lockoutZ ?? bottomZ;
  const pose: Pose = { ...position, elbowPole, grip: [x, bottomY, lockoutZ] };
  const [, lockoutY] = getLockoutGrip(pose, [0, 1, 0]);
  return {
    ...pose,
    grip: [x, lerp(lockoutY, bottomY, phase), lerp(lockoutZ, bottomZ, phase ** 1.4)],
  };
}

type DumbbellPress = { incline: number; bottomGrip: Point; lockoutZ: number };

function getDumbbellPressPose(phase: number, press: DumbbellPress): Pose {
  const [bottomX, bottomY, bottomZ] = press.bottomGrip;
  const pose: Pose = {
    ...getLyingPosition(press.incline),
    grip: [18, bottomY, press.lockoutZ],
    elbowPole: [0.9, -1, 0.4],
    thumbAxis: [-1, 0, -0.35 * phase],
  };
  const [x, y, z] = getLockoutGrip(pose, [0, 1, 0]);
  return {
    ...pose,
    grip: [
      lerp(x, bottomX, Math.sin((phase * Math.PI) / 2)),
      lerp(y, bottomY, phase ** 1.3),
      lerp(z, bottomZ, phase),
    ],
  };
}

function getDeclinePosition(): BodyPosition {
  const position = getLyingPosition(DECLINE);
  return {
    ...position,
    ...poseLeg(position, { thigh: getDirection(113, 4), shin: getDirection(25) }),
    footPitch: -17,
    footYaw: 3,
  };
}

/** Creates the rollers of a decline bench: one pair behind the knees, one in front of the ankles. */
function createLegAnchor({ shin }: Side): Shape[] {
  const kneeRoller = replaceX(transformPoint(shin, [0, -11, -10.2]), 0);
  const ankleRoller = replaceX(transformPoint(shin, [0, -33, 8.6]), 0);
  return [
    ...createRollers(kneeRoller),
    ...createRollers(ankleRoller),
    ...createBeams([kneeRoller, ankleRoller], 2),
    ...createPost(kneeRoller, 16),
    ...createFloorRail(-72, kneeRoller[2]),
  ];
}

export const CHEST_PRESS_DEMOS: DemosBySlug = {
  'barbell-bench-press': {
    view: { azimuth: 36, elevation: 34 },
    stillPhase: 0.08,
    getPose: (phase) =>
      getBarPressPose(phase, {
        position: getLyingPosition(0),
        chestGrip: [35, 36.5, 15],
        lockoutZ: -47,
        elbowPole: [0.7, -1, 0.6],
      }),
    createEquipment: ({ pose }) => [...createPressBench(0), ...createBarbell(pose.grip)],
  },
  'close-grip-bench-press': {
    view: { azimuth: 44, elevation: 36 },
    stillPhase: 0.08,
    getPose: (phase) =>
      getBarPressPose(phase, {
        position: getLyingPosition(0),
        chestGrip: [20, 30, 14.5],
        lockoutZ: -46,
        elbowPole: [0.4, -1, 0.9],
      }),
    createEquipment: ({ pose }) => [...createPressBench(0), ...createBarbell(pose.grip, 17)],
  },
  'incline-barbell-press': {
    view: { azimuth: 30, elevation: 26 },
    stillPhase: 0.15,
    getPose: (phase) =>
      getBarPressPose(phase, {
        position: getLyingPosition(INCLINE),
        chestGrip: [35, 44, 14.5],
        lockoutZ: -42,
        elbowPole: [0.7, -1, 0.5],
      }),
    createEquipment: ({ pose }) => [...createPressBench(INCLINE), ...createBarbell(pose.grip)],
  },
  'incline-smith-press': {
    view: { azimuth: 26, elevation: 20 },
    stillPhase: 0.15,
    getPose: (phase) =>
      getBarPressPose(phase, {
        position: getLyingPosition(INCLINE),
        chestGrip: [35, 46, 14],
        elbowPole: [0.7, -1, 0.5],
      }),
    createEquipment: ({ pose }) => [
      ...createPressBench(INCLINE),
      ...createSmithMachine(pose.grip, 172),
    ],
  },
  'decline-bench-press': {
    view: { azimuth: 130, elevation: 16 },
    stillPhase: 0.08,
    getPose: (phase) =>
      getBarPressPose(phase, {
        position: getDeclinePosition(),
        chestGrip: [35, 33, 14.5],
        lockoutZ: -45,
        elbowPole: [0.7, -1, 0.6],
      }),
    createEquipment: ({ pose, skeleton }) => [
      ...createPressBench(DECLINE),
      ...createLegAnchor(skeleton.left),
      ...createBarbell(pose.grip, 18),
    ],
  },
  'dumbbell-bench-press': {
    view: { azimuth: 42, elevation: 34 },
    stillPhase: 0.3,
    getPose: (phase) =>
      getDumbbellPressPose(phase, { incline: 0, bottomGrip: [42, 74, -37], lockoutZ: -47 }),
    createEquipment: ({ skeleton }) => [
      ...createPressBench(0),
      ...createHeldDumbbells(skeleton.sides, 8),
    ],
  },
  'incline-dumbbell-press': {
    view: { azimuth: 38, elevation: 24 },
    stillPhase: 0.45,
    getPose: (phase) =>
      getDumbbellPressPose(phase, { incline: INCLINE, bottomGrip: [42, 93, -32], lockoutZ: -42 }),
    createEquipment: ({ skeleton }) => [
      ...createPressBench(INCLINE),
      ...createHeldDumbbells(skeleton.sides, 8),
    ],
  },
};
