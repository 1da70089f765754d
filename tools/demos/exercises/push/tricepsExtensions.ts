import type { DemosBySlug } from '../../Demo';
import { createPressBench, createSeatWithBackrest } from '../../equipment/benches';
import {
  createRope,
  createStraightBar,
  type CableAttachment,
} from '../../equipment/cableAttachments';
import { createCableTower } from '../../equipment/cableTower';
import { createBarbell, createDumbbell, createHeldDumbbells } from '../../equipment/freeWeights';
import type { Pose, TorsoPose } from '../../figure/Pose';
import { plantFoot, poseArm, STANDING } from '../../figure/posing';
import type { Shape } from '../../geometry/Shape';
import {
  getDirection,
  lerp,
  movePoint,
  offsetFrame,
  orientFrame,
  replaceX,
  type Point,
} from '../../math';
import { getLyingPosition, SEATED } from './positions';

const PUSHDOWN_PULLEY: Point = [0, 190, 50];
const OVERHEAD_PULLEY: Point = [0, 172, -62];

type PushdownGrip = { forearmAbduction: number; thumbAbduction: number };

function getPushdownPose(phase: number, grip: PushdownGrip): Pose {
  const torso: TorsoPose = { pelvis: [0, 92.4, -5], pitch: 13 };
  const forearmAngle = lerp(116, 16, phase);
  return {
    ...STANDING,
    ...torso,
    ...poseArm(torso, {
      upperArm: getDirection(10, 3),
      forearm: getDirection(forearmAngle, grip.forearmAbduction),
      thumb: getDirection(forearmAngle + 90, grip.thumbAbduction),
    }),
  };
}

function createPushdownTower(phase: number, attachment: CableAttachment): Shape[] {
  return createCableTower({
    pulley: PUSHDOWN_PULLEY,
    attachment,
    lift: 50 * phase,
    boomLength: 30,
  });
}

/** Returns the sagittal angle, as in `getDirection`, of the fingers under an overhead dumbbell. */
const getFingerAngle = (phase: number) => lerp(246, 276, phase);

/** Creates a dumbbell at x = 0 whose top head rests on the palms at the y and z of `palm`. */
function createOverheadDumbbell(palm: Point, fingerAngle: number): Shape[] {
  // In `frame`, +x is the palm normal and +y points along the fingers.
  const frame = orientFrame(replaceX(palm, 0), getDirection(fingerAngle), [-1, 0, 0]);
  return createDumbbell(offsetFrame(frame, [-7, 2, 0]), 8);
}

export const TRICEPS_EXTENSION_DEMOS: DemosBySlug = {
  'triceps-rope-pushdown': {
    view: { azimuth: 116, elevation: 10 },
    stillPhase: 0.6,
    stillMinY: 72,
    getPose: (phase) =>
      getPushdownPose(phase, {
        forearmAbduction: lerp(-22, 2, phase ** 1.5),
        thumbAbduction: lerp(-10, -35, phase),
      }),
    createEquipment: ({ skeleton, phase }) =>
      createPushdownTower(phase, createRope(skeleton, PUSHDOWN_PULLEY, 'littleFinger')),
  },
  'triceps-bar-pushdown': {
    view: { azimuth: 72, elevation: 18 },
    stillPhase: 0.45,
    stillMinY: 72,
    getPose: (phase) => getPushdownPose(phase, { forearmAbduction: -6, thumbAbduction: -90 }),
    createEquipment: ({ pose, phase }) =>
      createPushdownTower(phase, createStraightBar(pose.grip, 29)),
  },
  'overhead-cable-extension': {
    view: { azimuth: 37, elevation: 6 },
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
  'overhead-dumbbell-extension': {
    view: { azimuth: 64, elevation: 8 },
    stillPhase: 0.9,
    stillMinY: 42,
    getPose(phase) {
      const fingerAngle = getFingerAngle(phase);
      return {
        ...SEATED,
        pitch: 0,
        neckFlexion: 8,
        grip: movePoint([5.5, 137, 1], getDirection(lerp(182, 298, phase)), lerp(27.2, 25, phase)),
        elbowPole: [0.3, 0.4, 1],
        openHand: {
          palmNormal: getDirection(fingerAngle - 90),
          fingerAxis: getDirection(fingerAngle, -20),
        },
      };
    },
    createEquipment: ({ pose, phase }) => [
      ...createSeatWithBackrest(pose.pelvis, 90, { backrestLength: 44 }),
      ...createOverheadDumbbell(pose.grip, getFingerAngle(phase)),
    ],
  },
  'skull-crusher': {
    view: { azimuth: 62, elevation: 24 },
    stillPhase: 0.55,
    getPose(phase) {
      const position = getLyingPosition(0);
      return {
        ...position,
        ...poseArm(position, {
          upperArm: getDirection(194),
          forearm: getDirection(lerp(199, 298, phase)),
          thumb: [-1, 0, 0],
        }),
      };
    },
    createEquipment: ({ pose }) => [...createPressBench(0), ...createBarbell(pose.grip, 13)],
  },
  'triceps-kickback': {
    view: { azimuth: 76, elevation: 20 },
    stillPhase: 0.85,
    getPose(phase) {
      const torso: TorsoPose = {
        pelvis: [0, 88, -17],
        pitch: 66,
        spineFlexion: -4,
        neckFlexion: -6,
      };
      const forearmAngle = lerp(6, -76, phase);
      return {
        ...STANDING,
        ...torso,
        ...poseArm(torso, {
          upperArm: getDirection(-80, 7),
          forearm: getDirection(forearmAngle, lerp(3, 7, phase)),
          thumb: getDirection(forearmAngle + 90),
        }),
      };
    },
    createEquipment: ({ skeleton }) => createHeldDumbbells(skeleton.sides, 5.5),
  },
};
